import { useState } from 'react';
import { View } from 'react-native';

import { catalogStrings } from '@/i18n/catalog';
import { playSelectionHaptic } from '@/lib/haptics';
import { Chip, directionalIcons, type SheetProps, TallSheet } from '@/ui';

import { getDisplayName } from '../Catalog';
import { getEntryNames, getModelNames } from '../nameSearch';
import { useCatalog } from '../queries';
import type { CarSelection, CatalogData } from '../types';
import { PickerList, type PickerRow, type SearchableRow } from './PickerList';

type Make = CatalogData['makes'][number];

interface CarPickerProps extends Omit<SheetProps, 'title'> {
  /** An ad needs one model. A filter or a search may take a whole make, or every make. */
  isModelRequired: boolean;
  value: CarSelection;
  onChange: (selection: CarSelection) => void;
}

function CarList({ isModelRequired, value, onChange, onClose }: Omit<CarPickerProps, 'isOpen'>) {
  const { makes } = useCatalog().data;
  const [openMakeId, setOpenMakeId] = useState(value.makeId);
  const openMake = makes.find((make) => make.id === openMakeId);

  function createChoiceRow(label: string, selection: CarSelection): PickerRow {
    return {
      key: `${selection.makeId}/${selection.modelId}`,
      kind: 'item',
      label,
      isSelected: selection.makeId === value.makeId && selection.modelId === value.modelId,
      onPress() {
        playSelectionHaptic();
        onChange(selection);
        onClose();
      },
    };
  }

  function createModelRows(make: Make): SearchableRow[] {
    return make.models.map((model) => ({
      ...createChoiceRow(getDisplayName(model), { makeId: make.id, modelId: model.id }),
      names: getModelNames(make, model),
    }));
  }

  const makeRows = makes.map((make): SearchableRow => ({
    key: make.id,
    kind: 'submenu',
    label: getDisplayName(make),
    names: getEntryNames(make),
    onPress: () => setOpenMakeId(make.id),
  }));
  const allModelRows = makes.flatMap((make) =>
    createModelRows(make).map((row) => ({ ...row, detail: getDisplayName(make) })),
  );
  const catchAllRow = createChoiceRow(
    openMake ? catalogStrings.allModels(getDisplayName(openMake)) : catalogStrings.allMakes,
    { makeId: openMake?.id ?? null, modelId: null },
  );
  const rows = openMake ? createModelRows(openMake) : makeRows;

  return (
    <PickerList
      // Opening a make clears the search text and returns to the top.
      key={openMakeId}
      searchLabel={catalogStrings.searchCars}
      rows={isModelRequired ? rows : [catchAllRow, ...rows]}
      searchableRows={[...makeRows.filter((row) => row.key !== openMakeId), ...allModelRows]}
      header={
        openMake && (
          <View className="flex-row">
            <Chip
              label={getDisplayName(openMake)}
              aria-label={catalogStrings.changeMake}
              icon={directionalIcons.back}
              isSelected
              onPress={() => setOpenMakeId(null)}
            />
          </View>
        )
      }
    />
  );
}

export function CarPicker({ isOpen, ...props }: CarPickerProps) {
  return (
    <TallSheet isOpen={isOpen} onClose={props.onClose} title={catalogStrings.fields.car}>
      <CarList {...props} />
    </TallSheet>
  );
}
