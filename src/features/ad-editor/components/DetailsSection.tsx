import compact from 'lodash/compact';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import {
  CarPicker,
  type Category,
  LocationPicker,
  PROPERTY_TYPE_OPTIONS,
  ROOM_OPTIONS,
  useCatalog,
} from '@/features/catalog';
import { adEditorStrings } from '@/i18n/adEditor';
import { catalogStrings } from '@/i18n/catalog';
import { commonStrings } from '@/i18n/common';
import { Card, ChipGroup, Field, type Option, SegmentedControl, SelectField, Text } from '@/ui';

import type { AdForm } from '../useAdDraft';
import { FormNumberField } from './FormNumberField';

const labels = catalogStrings.fields;

const CATEGORY_OPTIONS: Option<Category>[] = [
  { value: 'property', label: adEditorStrings.categories.property, icon: 'home' },
  { value: 'car', label: adEditorStrings.categories.car, icon: 'car-sport' },
];

export function CategorySelector({ form: { control } }: { form: AdForm }) {
  const { field } = useController({ control, name: 'category' });
  return (
    <SegmentedControl
      label={labels.category}
      options={CATEGORY_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function PropertyFields({ form: { control } }: { form: AdForm }) {
  const propertyType = useController({ control, name: 'propertyType' }).field;
  const rooms = useController({ control, name: 'rooms' }).field;
  return (
    <>
      <Field label={labels.propertyType}>
        <ChipGroup
          label={labels.propertyType}
          options={PROPERTY_TYPE_OPTIONS}
          value={propertyType.value}
          onChange={propertyType.onChange}
        />
      </Field>
      <Field label={labels.rooms}>
        <ChipGroup
          label={labels.rooms}
          options={ROOM_OPTIONS}
          value={rooms.value}
          onChange={rooms.onChange}
        />
      </Field>
    </>
  );
}

function CarFields({ form }: { form: AdForm }) {
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const make = useController({ control: form.control, name: 'makeId' }).field;
  const model = useController({ control: form.control, name: 'modelId' }).field;
  const selection = { makeId: make.value, modelId: model.value };

  return (
    <>
      <SelectField
        label={labels.car}
        icon="car-sport-outline"
        value={model.value && catalog.getCarName(selection)}
        placeholder={adEditorStrings.chooseCar}
        onPress={() => setIsPickerOpen(true)}
      />
      <View className="flex-row gap-3">
        <FormNumberField
          form={form}
          name="year"
          label={labels.year}
          placeholder={adEditorStrings.example('2021')}
          className="flex-1"
        />
        <FormNumberField
          form={form}
          name="mileageKm"
          label={labels.mileage}
          placeholder={adEditorStrings.example('60000')}
          unit={commonStrings.kilometre}
          className="flex-1"
        />
      </View>
      <CarPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isModelRequired
        value={selection}
        onChange={({ makeId, modelId }) => {
          make.onChange(makeId);
          model.onChange(modelId);
        }}
      />
    </>
  );
}

function AreaField({ form: { control } }: { form: AdForm }) {
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const area = useController({ control, name: 'areaId' }).field;
  return (
    <>
      <SelectField
        label={labels.area}
        icon="location-outline"
        value={area.value && catalog.getAreaName(area.value)}
        placeholder={adEditorStrings.chooseArea}
        onPress={() => setIsPickerOpen(true)}
      />
      <LocationPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        mode="area"
        value={{ areaIds: compact([area.value]), governorateIds: [] }}
        onChange={({ areaIds }) => area.onChange(areaIds[0] ?? null)}
      />
    </>
  );
}

export function DetailsSection({ form, category }: { form: AdForm; category: Category }) {
  return (
    <Card className="px-4 pt-3">
      <Text role="heading" variant="heading" className="mb-3">
        {adEditorStrings.details[category]}
      </Text>
      {category === 'property' ? <PropertyFields form={form} /> : <CarFields form={form} />}
      <AreaField form={form} />
    </Card>
  );
}
