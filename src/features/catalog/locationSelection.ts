import xor from 'lodash/xor';

import type { Catalog } from './Catalog';
import type { LocationSelection } from './types';

export const NO_LOCATIONS: LocationSelection = { areaIds: [], governorateIds: [] };

export function countLocations({ areaIds, governorateIds }: LocationSelection): number {
  return areaIds.length + governorateIds.length;
}

/** Choosing a governorate replaces its areas, which it covers. */
export function toggleGovernorate(
  catalog: Catalog,
  selection: LocationSelection,
  governorateId: string,
): LocationSelection {
  return {
    areaIds: selection.areaIds.filter((id) => catalog.getGovernorateId(id) !== governorateId),
    governorateIds: xor(selection.governorateIds, [governorateId]),
  };
}

/** Choosing an area narrows a choice of its whole governorate to that area. */
export function toggleArea(
  catalog: Catalog,
  selection: LocationSelection,
  areaId: string,
): LocationSelection {
  return {
    areaIds: xor(selection.areaIds, [areaId]),
    governorateIds: selection.governorateIds.filter(
      (id) => id !== catalog.getGovernorateId(areaId),
    ),
  };
}
