import { PROPERTY_TYPE_OPTIONS, ROOM_OPTIONS } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { marketplaceStrings } from '@/i18n/marketplace';

import type { FilterProps } from '../filters';
import { ChoiceFilter } from './ChoiceFilter';

export function PropertyFilters({ filters, onChange }: FilterProps) {
  return (
    <>
      <ChoiceFilter
        label={marketplaceStrings.filters.type}
        title={catalogStrings.fields.propertyType}
        anyLabel={marketplaceStrings.allTypes}
        options={PROPERTY_TYPE_OPTIONS}
        value={filters.propertyType}
        formatValue={(propertyType) => catalogStrings.propertyTypes[propertyType]}
        onChange={(propertyType) => onChange({ propertyType })}
      />
      <ChoiceFilter
        label={marketplaceStrings.filters.rooms}
        title={catalogStrings.fields.rooms}
        anyLabel={marketplaceStrings.anyRoomCount}
        options={ROOM_OPTIONS}
        value={filters.rooms}
        formatValue={catalogStrings.rooms}
        onChange={(rooms) => onChange({ rooms })}
      />
    </>
  );
}
