import compact from 'lodash/compact';
import { useState } from 'react';
import { useController } from 'react-hook-form';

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
import { Card, ChipGrid, ChipGroup, Field, FormNumberField, SelectField, Text } from '@/ui';

import type { AdFormValues } from '../adForm';

const labels = catalogStrings.fields;

// The studio's label is a word, so it takes two of the six columns.
const ROOM_CELLS = ROOM_OPTIONS.map((option) => ({
  ...option,
  columnSpan: option.value === 0 ? 2 : 1,
}));
const ROOM_ROWS = [ROOM_CELLS.slice(0, 5), ROOM_CELLS.slice(5)];

function useAdField<Name extends keyof AdFormValues>(name: Name) {
  return useController<AdFormValues, Name>({ name }).field;
}

function PropertyFields() {
  const propertyType = useAdField('propertyType');
  const rooms = useAdField('rooms');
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
        <ChipGrid
          label={labels.rooms}
          rows={ROOM_ROWS}
          value={rooms.value}
          onChange={rooms.onChange}
        />
      </Field>
    </>
  );
}

function CarFields() {
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const make = useAdField('makeId');
  const model = useAdField('modelId');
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
      <FormNumberField<AdFormValues>
        name="year"
        label={labels.year}
        placeholder={adEditorStrings.example('2021')}
      />
      <FormNumberField<AdFormValues>
        name="mileageKm"
        label={labels.mileage}
        placeholder={adEditorStrings.example('60000')}
        unit={commonStrings.kilometre}
      />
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

function AreaField() {
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const area = useAdField('areaId');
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

export function DetailsSection({ category }: { category: Category }) {
  return (
    <Card className="px-4 pt-3">
      <Text role="heading" variant="heading" className="mb-3">
        {adEditorStrings.details[category]}
      </Text>
      {category === 'property' ? <PropertyFields /> : <CarFields />}
      <AreaField />
    </Card>
  );
}
