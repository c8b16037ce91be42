import { useState } from 'react';

import { limits } from '@/api';
import { catalogStrings } from '@/i18n/catalog';
import { playErrorHaptic, playSelectionHaptic } from '@/lib/haptics';
import { Button, Notice, type SheetProps, TallSheet } from '@/ui';

import { countLocations, NO_LOCATIONS, toggleArea, toggleGovernorate } from '../locationSelection';
import { getEntryNames } from '../nameSearch';
import { useCatalog } from '../queries';
import type { CatalogData, LocationSelection } from '../types';
import { PickerList, type PickerRow, type SearchableRow } from './PickerList';

type Governorate = CatalogData['governorates'][number];

const MAX_LOCATION_COUNT = limits.maxLocationsPerSearch;

interface LocationPickerProps extends Omit<SheetProps, 'title'> {
  /**
   * `area`: exactly one area, for an ad. `single`: one area, one governorate or none, for a
   * filter. `multiple`: several of either, for a saved search.
   */
  mode: 'area' | 'single' | 'multiple';
  value: LocationSelection;
  onChange: (selection: LocationSelection) => void;
}

function createHeadingRow({ id, nameAr }: Governorate): PickerRow {
  return { key: `${id}/`, kind: 'heading', label: catalogStrings.governorateAreas(nameAr) };
}

function LocationList({ mode, value, onChange, onClose }: Omit<LocationPickerProps, 'isOpen'>) {
  const catalog = useCatalog();
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);
  const baseSelection = mode === 'multiple' ? value : NO_LOCATIONS;

  function applySelection(selection: LocationSelection) {
    const isOverLimit = countLocations(selection) > MAX_LOCATION_COUNT;
    setIsLimitExceeded(isOverLimit);
    if (isOverLimit) return playErrorHaptic();
    playSelectionHaptic();
    onChange(selection);
    if (mode !== 'multiple') onClose();
  }

  function createAreaRows({ id, areas }: Governorate): SearchableRow[] {
    return areas.map((area) => ({
      key: `${id}/${area.id}`,
      kind: 'item',
      label: area.nameAr,
      names: getEntryNames(area),
      isSelected: value.areaIds.includes(area.id),
      onPress: () => applySelection(toggleArea(catalog, baseSelection, area.id)),
    }));
  }

  function createGovernorateRow(governorate: Governorate): SearchableRow {
    const { id, nameAr } = governorate;
    return {
      key: id,
      kind: 'item',
      label: catalogStrings.wholeGovernorate(nameAr),
      names: [...getEntryNames(governorate), catalogStrings.governorate(nameAr)],
      isSelected: value.governorateIds.includes(id),
      onPress: () => applySelection(toggleGovernorate(catalog, baseSelection, id)),
    };
  }

  const { governorates } = catalog.data;
  const allLocationsRow: PickerRow = {
    key: 'all',
    kind: 'item',
    label: catalogStrings.allLocations,
    isSelected: countLocations(value) === 0,
    onPress: () => applySelection(NO_LOCATIONS),
  };
  const governorateRows = mode === 'area' ? [] : governorates.map(createGovernorateRow);
  const rows = [
    ...(mode === 'single' ? [allLocationsRow] : []),
    ...governorateRows,
    ...governorates.flatMap((governorate) => [
      createHeadingRow(governorate),
      ...createAreaRows(governorate),
    ]),
  ];
  const searchableRows = [
    ...governorateRows,
    ...governorates.flatMap((governorate) =>
      createAreaRows(governorate).map((row) => ({ ...row, detail: governorate.nameAr })),
    ),
  ];

  return (
    <PickerList
      searchLabel={catalogStrings.searchLocations}
      rows={rows}
      searchableRows={searchableRows}
      footer={
        mode === 'multiple' && (
          <>
            {isLimitExceeded && (
              <Notice
                tone="warning"
                message={catalogStrings.locationLimitReached(MAX_LOCATION_COUNT)}
              />
            )}
            <Button
              label={catalogStrings.selectionCount(countLocations(value), MAX_LOCATION_COUNT)}
              onPress={onClose}
            />
          </>
        )
      }
    />
  );
}

export function LocationPicker({ isOpen, ...props }: LocationPickerProps) {
  return (
    <TallSheet isOpen={isOpen} onClose={props.onClose} title={catalogStrings.fields.area}>
      <LocationList {...props} />
    </TallSheet>
  );
}
