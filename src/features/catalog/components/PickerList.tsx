import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { catalogStrings } from '@/i18n/catalog';
import { commonStrings } from '@/i18n/common';
import {
  directionalIcons,
  EmptyState,
  Icon,
  IconButton,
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
  /** An item is selectable, and a submenu opens another list. */
  kind: 'item' | 'heading' | 'submenu';
  isSelected?: boolean;
  onPress?: () => void;
}

export type SearchableRow = PickerRow & { names: string[] };

function Row({ label, detail, kind, isSelected = false, onPress }: Omit<PickerRow, 'key'>) {
  if (kind === 'heading') {
    return (
      <Text role="heading" variant="label" color="secondary" className="bg-inset px-4 py-2">
        {label}
      </Text>
    );
  }

  return (
    <Touchable
      role={kind === 'submenu' ? 'button' : 'checkbox'}
      aria-checked={kind === 'submenu' ? undefined : isSelected}
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 border-b border-line px-4 py-2"
    >
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'accent' : 'primary'}
        className="flex-1"
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      {kind === 'item' && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'lineStrong'}
        />
      )}
      {kind === 'submenu' && <Icon name={directionalIcons.next} size={18} color="muted" />}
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
  /** Shown above `rows`, and hidden with them. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** The searchable list inside a picker's TallSheet. */
export function PickerList({ searchLabel, rows, searchableRows, header, footer }: PickerListProps) {
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const catalogQuery = useCatalogQuery();
  const paddingBottom = useSheetBottomPadding();
  if (!catalogQuery.data) return <QueryPlaceholder query={catalogQuery} skeleton={rowSkeletons} />;
  const isSearching = searchText.trim() !== '';

  function changeSearchText(text: string) {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1" style={{ paddingBottom }}>
      <View className="gap-2 px-4 pb-3">
        <TextBox
          label={searchLabel}
          placeholder={searchLabel}
          value={searchText}
          onChangeText={changeSearchText}
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon name="search" color="muted" />}
          trailing={
            searchText !== '' && (
              <View className="-me-3">
                <IconButton
                  icon="close-circle"
                  color="muted"
                  label={commonStrings.clear}
                  onPress={() => changeSearchText('')}
                />
              </View>
            )
          }
        />
        {!isSearching && header}
      </View>
      <BottomSheetFlatList<PickerRow>
        ref={listRef}
        data={isSearching ? searchByName(searchableRows, searchText) : rows}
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
