import {
  type LocationSelection,
  NO_LOCATIONS,
  toggleArea,
  toggleGovernorate,
  useCatalog,
} from '@/features/catalog';
import { searchEditorStrings } from '@/i18n/searches';
import { Chip } from '@/ui';

interface LocationChipsProps {
  value: LocationSelection;
  onChange: (selection: LocationSelection) => void;
}

/** One chip for each chosen location, which a tap removes. The parent lays them out. */
export function LocationChips({ value, onChange }: LocationChipsProps) {
  const catalog = useCatalog();
  const chips = [
    ...value.governorateIds.map((id) => ({
      key: `governorate/${id}`,
      label: catalog.getLocationNames({ ...NO_LOCATIONS, governorateIds: [id] }).join(),
      remove: () => onChange(toggleGovernorate(catalog, value, id)),
    })),
    ...value.areaIds.map((id) => ({
      key: `area/${id}`,
      label: catalog.getAreaName(id),
      remove: () => onChange(toggleArea(catalog, value, id)),
    })),
  ];

  return chips.map(({ key, label, remove }) => (
    <Chip
      key={key}
      label={label}
      aria-label={searchEditorStrings.removeLocation(label)}
      trailingIcon="close"
      isSelected
      onPress={remove}
    />
  ));
}
