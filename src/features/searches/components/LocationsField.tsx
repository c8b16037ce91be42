import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { limits } from '@/api';
import { countLocations, LocationPicker } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { searchEditorStrings } from '@/i18n/searches';
import { Chip, Field, SelectField } from '@/ui';

import type { SearchFormValues } from '../searchForm';
import { LocationChips } from './LocationChips';

/** `placeholder` says what an empty choice means. */
export function LocationsField({ placeholder }: { placeholder: string }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController<SearchFormValues, 'locations'>({ name: 'locations' });
  const fieldProps = {
    label: searchEditorStrings.locations,
    hint: catalogStrings.locationLimit(limits.maxLocationsPerSearch),
    className: 'mb-2',
    error: fieldState.error?.message,
  };

  return (
    <>
      {countLocations(field.value) === 0 ? (
        <SelectField
          {...fieldProps}
          value={null}
          placeholder={placeholder}
          icon="location-outline"
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Field {...fieldProps}>
          <View className="min-h-[50px] flex-row flex-wrap items-center gap-x-2">
            <LocationChips value={field.value} onChange={field.onChange} />
            <Chip
              label={searchEditorStrings.addLocation}
              icon="add"
              onPress={() => setIsPickerOpen(true)}
            />
          </View>
        </Field>
      )}
      <LocationPicker
        mode="multiple"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
