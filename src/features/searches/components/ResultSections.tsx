import { useState } from 'react';
import { View } from 'react-native';

import { AdCard, AdCardSkeleton, AdRow, AdRowSkeleton } from '@/features/ads';
import { useCatalog } from '@/features/catalog';
import { mySearchesStrings, resultsStrings } from '@/i18n/searches';
import { Badge, EmptyState, type Option, PagedList, SegmentedControl, Text } from '@/ui';

import type { SavedSearch } from '../criteria';
import { formatNearMatchLabel } from '../nearMatchLabel';
import { openSavedSearchEditor } from '../navigation';
import { useSearchResults } from '../useSearchResults';

type Section = 'matches' | 'nearMatches';

const newBadge = <Badge tone="highlight" icon="sparkles" label={resultsStrings.newAd} />;

const nearMatchesHeader = (
  <Text variant="detail" color="secondary" className="px-1 pb-2">
    {resultsStrings.nearExplanation}
  </Text>
);

function createSectionOption(section: Section, count: number | undefined): Option<Section> {
  const label = resultsStrings[section];
  return {
    value: section,
    label: count === undefined ? label : resultsStrings.withCount(label, count),
  };
}

/** The two sections are pinned tabs, so that each is one tap away however long the other is. */
export function ResultSections({ search }: { search: SavedSearch }) {
  const catalog = useCatalog();
  const { counts, areCountsFresh, matches, nearMatches, newAdIds } = useSearchResults(search);
  const [chosenSection, setChosenSection] = useState<Section | null>(null);
  const hasOnlyNearMatches = counts?.matchCount === 0 && counts.nearMatchCount > 0;
  const section = chosenSection ?? (hasOnlyNearMatches ? 'nearMatches' : 'matches');
  // After the first response, a live update must not replace the list that the user is reading.
  if (chosenSection === null && areCountsFresh) setChosenSection(section);
  const editAction = {
    label: mySearchesStrings.edit,
    onPress: () => openSavedSearchEditor(search.id),
  };
  const showNearMatchesAction = {
    label: resultsStrings.showNearMatches,
    onPress: () => setChosenSection('nearMatches'),
  };

  return (
    <>
      <View className="px-4 pb-1">
        <SegmentedControl
          label={resultsStrings.sections}
          options={[
            createSectionOption('matches', counts?.matchCount),
            createSectionOption('nearMatches', counts?.nearMatchCount),
          ]}
          value={section}
          onChange={setChosenSection}
        />
      </View>
      {section === 'matches' && (
        <PagedList
          pagedQuery={matches}
          extraData={newAdIds}
          keyExtractor={(ad) => ad.id}
          renderItem={({ item: ad }) =>
            newAdIds.includes(ad.id) ? (
              <AdCard ad={ad} badge={newBadge} badgeLabel={resultsStrings.newAd} />
            ) : (
              <AdCard ad={ad} />
            )
          }
          skeleton={<AdCardSkeleton />}
          emptyState={
            <EmptyState
              illustration="alerts"
              title={resultsStrings.noMatchesTitle}
              message={resultsStrings.noMatchesMessage}
              action={hasOnlyNearMatches ? showNearMatchesAction : editAction}
            />
          }
        />
      )}
      {section === 'nearMatches' && (
        <PagedList
          pagedQuery={nearMatches}
          keyExtractor={({ ad }) => ad.id}
          renderItem={({ item }) => {
            const label = formatNearMatchLabel(catalog, item);
            return (
              <AdRow
                ad={item.ad}
                badge={<Badge tone="warning" label={label} />}
                badgeLabel={label}
              />
            );
          }}
          header={nearMatches.items.length > 0 ? nearMatchesHeader : undefined}
          skeleton={<AdRowSkeleton />}
          emptyState={
            <EmptyState
              illustration="search"
              title={resultsStrings.noNearMatchesTitle}
              message={resultsStrings.noNearMatchesMessage}
              action={editAction}
            />
          }
        />
      )}
    </>
  );
}
