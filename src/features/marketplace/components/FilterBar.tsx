import { ScrollView, View } from 'react-native';

import { type Category, LocationPicker, useCatalog } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { commonStrings } from '@/i18n/common';
import { marketplaceStrings, priceRangeStrings } from '@/i18n/marketplace';
import { numberRules } from '@/lib/numberInput';
import { GUTTER } from '@/theme';

import { type FilterProps, getLocationSelection } from '../filters';
import { CarFilters } from './CarFilters';
import { FilterPill } from './FilterPill';
import { PropertyFilters } from './PropertyFilters';
import { RangeFilter } from './RangeFilter';

const PRESET_MAX_PRICES: Record<Category, number[]> = {
  property: [250, 400, 700],
  car: [3000, 6000, 12_000],
};

/** No ad costs 0, but people type it as a minimum. */
const PRICE_FILTER_RULE = { ...numberRules.price, min: 0 };

function LocationFilter({ filters, onChange }: FilterProps) {
  const selection = getLocationSelection(filters);
  const [locationName = null] = useCatalog().getLocationNames(selection);
  return (
    <FilterPill
      label={catalogStrings.fields.area}
      valueLabel={locationName}
      onClear={() => onChange({ areaId: undefined, governorateId: undefined })}
      renderSheet={(sheet) => (
        <LocationPicker
          {...sheet}
          mode="single"
          value={selection}
          onChange={({ areaIds, governorateIds }) =>
            onChange({ areaId: areaIds[0], governorateId: governorateIds[0] })
          }
        />
      )}
    />
  );
}

export function FilterBar({ category, ...props }: FilterProps & { category: Category }) {
  const { filters, onChange } = props;
  const isProperty = category === 'property';

  return (
    <View className="py-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, gap: 8, paddingHorizontal: GUTTER }}
      >
        <LocationFilter {...props} />
        <RangeFilter
          label={marketplaceStrings.filters.price}
          title={isProperty ? catalogStrings.fields.rent : catalogStrings.fields.price}
          strings={priceRangeStrings}
          rule={PRICE_FILTER_RULE}
          unit={commonStrings.dinar}
          presets={PRESET_MAX_PRICES[category].map((max) => ({ max }))}
          value={{ min: filters.min, max: filters.max }}
          onChange={({ min, max }) => onChange({ min, max })}
        />
        {isProperty ? <PropertyFilters {...props} /> : <CarFilters {...props} />}
      </ScrollView>
    </View>
  );
}
