import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { catalogStrings } from '@/i18n/catalog';
import {
  directionalIcons,
  EmptyState,
  Icon,
  QueryPlaceholder,
  Skeleton,
  Text,
  TextBox,
  Touchable,
  useSheetBottomPadding,
} from '@/ui';

import { searchByName } from '../nameSearch';
import { useCatalogQuery } from '../queries';

export interface PickerRow {
  key: string;
  label: string;
  detail?: string;
  /** A group covers the rows under it. A branch opens another list. */
  kind: 'item' | 'group' | 'branch';
  isSelected?: boolean;
  /** A row without it is a heading. */
  onPress?: () => void;
}

export type SearchableRow = PickerRow & { names: string[] };

function Row({ label, detail, kind, isSelected = false, onPress }: Omit<PickerRow, 'key'>) {
  const rowClass = `min-h-[52px] flex-row items-center gap-3 border-b border-line px-4 py-2 ${kind === 'group' ? 'bg-inset' : 'bg-card'}`;
  const labelText = (
    <Text
      variant={kind === 'group' || isSelected ? 'bodyStrong' : 'body'}
      color={isSelected ? 'accent' : 'primary'}
      className="flex-1"
    >
      {label}
    </Text>
  );
  if (!onPress) return <View className={rowClass}>{labelText}</View>;

  return (
    <Touchable
      role={kind === 'branch' ? 'button' : 'checkbox'}
      aria-checked={kind === 'branch' ? undefined : isSelected}
      aria-label={label}
      onPress={onPress}
      className={rowClass}
    >
      {labelText}
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      {isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
      {kind === 'branch' && <Icon name={directionalIcons.next} size={18} color="muted" />}
    </Touchable>
  );
}

const rowSkeletons = (
  <View className="gap-6 p-4">
    {[0, 1, 2, 3, 4, 5].map((index) => (
      <Skeleton key={index} className="h-7 w-1/2 rounded-sm" />
    ))}
  </View>
);

interface PickerListProps {
  searchLabel: string;
  /** Shown until the user types. */
  rows: PickerRow[];
  searchableRows: SearchableRow[];
  header?: ReactNode;
  footer?: ReactNode;
}

/** The searchable list inside a picker's TallSheet. */
export function PickerList({ searchLabel, rows, searchableRows, header, footer }: PickerListProps) {
  const [query, setQuery] = useState('');
  const catalogQuery = useCatalogQuery();
  const paddingBottom = useSheetBottomPadding();
  if (!catalogQuery.data) return <QueryPlaceholder query={catalogQuery} skeleton={rowSkeletons} />;

  return (
    <View className="flex-1" style={{ paddingBottom }}>
      <View className="gap-2 px-4 pb-3">
        <TextBox
          label={searchLabel}
          placeholder={searchLabel}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon name="search" color="muted" />}
        />
        {header}
      </View>
      <BottomSheetFlatList<PickerRow>
        data={query.trim() === '' ? rows : searchByName(searchableRows, query)}
        keyExtractor={(row) => row.key}
        renderItem={({ item: { key, ...row } }) => <Row key={key} {...row} />}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={catalogStrings.noResultsTitle}
            message={catalogStrings.noResultsMessage}
          />
        }
      />
      {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
    </View>
  );
}
