import chunk from 'lodash/chunk';
import { useController } from 'react-hook-form';

import { PROPERTY_TYPE_OPTIONS, ROOM_OPTIONS } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { commonStrings } from '@/i18n/common';
import { searchEditorStrings } from '@/i18n/searches';
import { ChipGrid, ChipGroup, Field, FormNumberField, type GridOption } from '@/ui';

import type { SearchFormValues } from '../searchForm';
import { LocationsField } from './LocationsField';

const ROOM_ROWS: GridOption<number | null>[][] = [
  [{ value: null, label: searchEditorStrings.anyRooms }, ...ROOM_OPTIONS.slice(0, 1)],
  ...chunk(ROOM_OPTIONS.slice(1), 5),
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
      <FormNumberField<SearchFormValues>
        name="maxRent"
        label={searchEditorStrings.maxRent}
        placeholder={searchEditorStrings.noLimit}
        unit={commonStrings.dinar}
      />
      <Field label={fields.rooms}>
        <ChipGrid
          label={fields.rooms}
          rows={ROOM_ROWS}
          value={rooms.field.value}
          onChange={rooms.field.onChange}
        />
      </Field>
    </>
  );
}
