import { useState } from 'react';

import { limits } from '@/api';
import { catalogStrings } from '@/i18n/catalog';
import { playErrorHaptic, playSelectionHaptic } from '@/lib/haptics';
import { Button, Notice, type SheetProps, TallSheet } from '@/ui';

import { countLocations, NO_LOCATIONS, toggleArea, toggleGovernorate } from '../locationSelection';
import { getEntryNames } from '../nameSearch';
import { useCatalog } from '../queries';
import type { LocationSelection } from '../types';
import { PickerList, type PickerRow, type SearchableRow } from './PickerList';

const MAX_COUNT = limits.maxLocationsPerSearch;

interface LocationPickerProps extends Omit<SheetProps, 'title'> {
  /**
   * `area`: exactly one area, for an ad. `single`: one area, one governorate or none, for a
   * filter. `multiple`: several of either, for a saved search.
   */
  mode: 'area' | 'single' | 'multiple';
  value: LocationSelection;
  onChange: (selection: LocationSelection) => void;
}

function LocationList({ mode, value, onChange, onClose }: Omit<LocationPickerProps, 'isOpen'>) {
  const catalog = useCatalog();
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);
  const baseSelection = mode === 'multiple' ? value : NO_LOCATIONS;

  function applySelection(selection: LocationSelection) {
    const isOverLimit = countLocations(selection) > MAX_COUNT;
    setIsLimitExceeded(isOverLimit);
    if (isOverLimit) return playErrorHaptic();
    playSelectionHaptic();
    onChange(selection);
    if (mode !== 'multiple') onClose();
  }

  const rows: PickerRow[] = [];
  const searchableRows: SearchableRow[] = [];
  if (mode === 'single') {
    rows.push({
      key: 'all',
      kind: 'item',
      label: catalogStrings.allLocations,
      isSelected: countLocations(value) === 0,
      onPress: () => applySelection(NO_LOCATIONS),
    });
  }
  for (const governorate of catalog.data.governorates) {
    const { id, nameAr } = governorate;
    const heading: PickerRow = {
      key: id,
      kind: 'group',
      label: catalogStrings.governorate(nameAr),
    };
    const governorateRow: SearchableRow = {
      ...heading,
      label: catalogStrings.wholeGovernorate(nameAr),
      names: [...getEntryNames(governorate), heading.label],
      isSelected: value.governorateIds.includes(id),
      onPress: () => applySelection(toggleGovernorate(catalog, baseSelection, id)),
    };
    const areaRows = governorate.areas.map((area): SearchableRow => ({
      key: `${id}/${area.id}`,
      kind: 'item',
      label: area.nameAr,
      names: getEntryNames(area),
      isSelected: value.areaIds.includes(area.id),
      onPress: () => applySelection(toggleArea(catalog, baseSelection, area.id)),
    }));
    rows.push(mode === 'area' ? heading : governorateRow, ...areaRows);
    if (mode !== 'area') searchableRows.push(governorateRow);
    searchableRows.push(...areaRows.map((row) => ({ ...row, detail: nameAr })));
  }

  return (
    <PickerList
      searchLabel={catalogStrings.searchLocations}
      rows={rows}
      searchableRows={searchableRows}
      footer={
        mode === 'multiple' && (
          <>
            {isLimitExceeded && (
              <Notice tone="warning" message={catalogStrings.locationLimitReached(MAX_COUNT)} />
            )}
            <Button
              label={catalogStrings.selectionCount(countLocations(value), MAX_COUNT)}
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
