import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CarPicker, useCatalog } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { commonStrings } from '@/i18n/common';
import { searchEditorStrings } from '@/i18n/searches';
import { FormNumberField, SelectField } from '@/ui';

import type { SearchFormValues } from '../searchForm';
import { formatCarChoice } from '../summary';
import { LocationsField } from './LocationsField';

export function CarSearchFields() {
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController<SearchFormValues, 'car'>({ name: 'car' });

  return (
    <>
      <SelectField
        label={catalogStrings.fields.car}
        value={formatCarChoice(catalog, field.value)}
        placeholder={catalogStrings.allMakes}
        icon="car-sport-outline"
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <View className="flex-row gap-3">
        <FormNumberField<SearchFormValues>
          name="yearMin"
          label={searchEditorStrings.yearMin}
          placeholder={searchEditorStrings.anyYear}
          className="flex-1"
        />
        <FormNumberField<SearchFormValues>
          name="yearMax"
          label={searchEditorStrings.yearMax}
          placeholder={searchEditorStrings.anyYear}
          className="flex-1"
        />
      </View>
      <FormNumberField<SearchFormValues>
        name="maxPrice"
        label={searchEditorStrings.maxPrice}
        placeholder={searchEditorStrings.noLimit}
        unit={commonStrings.dinar}
      />
      <FormNumberField<SearchFormValues>
        name="maxMileageKm"
        label={searchEditorStrings.maxMileage}
        placeholder={searchEditorStrings.noLimit}
        unit={commonStrings.kilometre}
      />
      <LocationsField placeholder={catalogStrings.allLocations} />
      <CarPicker
        isModelRequired={false}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
