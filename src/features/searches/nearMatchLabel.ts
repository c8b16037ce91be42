import type { Schemas } from '@/api';
import type { Catalog } from '@/features/catalog';
import { nearMatchStrings } from '@/i18n/searches';

/** Names the one criterion that a near match misses, and the gap. */
export function formatNearMatchLabel(
  catalog: Catalog,
  { ad, missedField, missedBy }: Schemas['NearMatch'],
): string {
  const gap = Number(missedBy);
  switch (missedField) {
    case 'price':
      return ad.category === 'property' ? nearMatchStrings.rent(gap) : nearMatchStrings.price(gap);
    case 'mileage':
      return nearMatchStrings.mileage(gap);
    case 'rooms':
      return gap > 0 ? nearMatchStrings.moreRooms : nearMatchStrings.fewerRooms;
    case 'year':
      return gap > 0 ? nearMatchStrings.newerYear : nearMatchStrings.olderYear;
    case 'area':
      return nearMatchStrings.area(catalog.getAreaName(missedBy));
  }
}
