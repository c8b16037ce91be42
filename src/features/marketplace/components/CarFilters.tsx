import { getLatestModelYear } from '@/api';
import { CarPicker, useCatalog } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { marketplaceStrings, yearRangeStrings } from '@/i18n/marketplace';
import { numberRules } from '@/lib/numberInput';

import { type FilterProps, getCarSelection } from '../filters';
import { FilterPill } from './FilterPill';
import { RangeFilter } from './RangeFilter';

const PRESET_AGES_IN_YEARS = [3, 6, 11];

export function CarFilters({ filters, onChange }: FilterProps) {
  const selection = getCarSelection(filters);
  const carName = useCatalog().getCarName(selection);

  return (
    <>
      <FilterPill
        label={marketplaceStrings.filters.car}
        valueLabel={selection.makeId === null ? null : carName}
        onClear={() => onChange({ makeId: undefined, modelId: undefined })}
        renderSheet={(sheet) => (
          <CarPicker
            {...sheet}
            isModelRequired={false}
            value={selection}
            onChange={({ makeId, modelId }) =>
              onChange({ makeId: makeId ?? undefined, modelId: modelId ?? undefined })
            }
          />
        )}
      />
      <RangeFilter
        label={marketplaceStrings.filters.year}
        title={catalogStrings.fields.year}
        strings={yearRangeStrings}
        rule={numberRules.year}
        presets={PRESET_AGES_IN_YEARS.map((age) => ({ min: getLatestModelYear() - age }))}
        value={{ min: filters.yearMin, max: filters.yearMax }}
        onChange={({ min, max }) => onChange({ yearMin: min, yearMax: max })}
      />
    </>
  );
}
