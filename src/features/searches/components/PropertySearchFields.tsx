import { useController } from 'react-hook-form';

import { PROPERTY_TYPE_OPTIONS, ROOM_OPTIONS } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { commonStrings } from '@/i18n/common';
import { searchEditorStrings } from '@/i18n/searches';
import { ChipGroup, Field, type Option } from '@/ui';

import type { SearchFormValues } from '../searchForm';
import { LocationsField } from './LocationsField';
import { SearchNumberField } from './SearchNumberField';

const ROOM_CHOICES: Option<number | null>[] = [
  { value: null, label: searchEditorStrings.anyRooms },
  ...ROOM_OPTIONS,
];

export function PropertySearchFields() {
  const propertyType = useController<SearchFormValues, 'propertyType'>({ name: 'propertyType' });
  const rooms = useController<SearchFormValues, 'rooms'>({ name: 'rooms' });
  const { fields } = catalogStrings;

  return (
    <>
      <Field label={fields.propertyType} error={propertyType.fieldState.error?.message}>
        <ChipGroup
          label={fields.propertyType}
          options={PROPERTY_TYPE_OPTIONS}
          value={propertyType.field.value}
          onChange={propertyType.field.onChange}
        />
      </Field>
      <LocationsField placeholder={searchEditorStrings.chooseLocations} />
      <SearchNumberField
        name="maxRent"
        label={searchEditorStrings.maxRent}
        placeholder={searchEditorStrings.noLimit}
        unit={commonStrings.dinar}
      />
      <Field label={fields.rooms}>
        <ChipGroup
          label={fields.rooms}
          options={ROOM_CHOICES}
          value={rooms.field.value}
          onChange={rooms.field.onChange}
        />
      </Field>
    </>
  );
}
