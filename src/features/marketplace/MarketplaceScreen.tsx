import { useState } from 'react';
import { View } from 'react-native';

import { type Category, CATEGORY_OPTIONS } from '@/features/catalog';
import { openSearchEditor } from '@/features/searches';
import { catalogStrings } from '@/i18n/catalog';
import { useServices } from '@/services/ServicesContext';
import { Screen, SegmentedControl } from '@/ui';

import { CategoryPage } from './components/CategoryPage';
import { FilterBar } from './components/FilterBar';
import { MarketplaceHeader } from './components/MarketplaceHeader';
import { type Filters, toSearchCriteria } from './filters';

const PAGE_CATEGORIES = CATEGORY_OPTIONS.map((option) => option.value);

export function MarketplaceScreen() {
  const { Pager } = useServices();
  const [category, setCategory] = useState<Category>('property');
  const [filtersByCategory, setFiltersByCategory] = useState<Record<Category, Filters>>({
    property: {},
    car: {},
  });
  const filters = filtersByCategory[category];

  function setFilters(newFilters: Filters) {
    setFiltersByCategory({ ...filtersByCategory, [category]: newFilters });
  }

  function openPrefilledEditor() {
    openSearchEditor(toSearchCriteria(category, filters));
  }

  return (
    <Screen>
      <MarketplaceHeader onAlertMe={openPrefilledEditor} />
      <View className="px-4 pb-0.5">
        <SegmentedControl
          label={catalogStrings.fields.category}
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      </View>
      {/* Outside the pager, where its horizontal scrolling would compete with the swipe. */}
      <FilterBar
        key={category}
        category={category}
        filters={filters}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
      <Pager
        pageIndex={PAGE_CATEGORIES.indexOf(category)}
        onPageChange={(pageIndex) => setCategory(PAGE_CATEGORIES[pageIndex] ?? category)}
      >
        {PAGE_CATEGORIES.map((pageCategory) => (
          <View key={pageCategory} className="flex-1">
            <CategoryPage
              category={pageCategory}
              filters={filtersByCategory[pageCategory]}
              onAlertMe={openPrefilledEditor}
              onClearFilters={() => setFilters({})}
            />
          </View>
        ))}
      </Pager>
    </Screen>
  );
}
