import { ScrollView, View } from 'react-native';

import { myAdsStrings } from '@/i18n/myAds';
import { GUTTER } from '@/theme';
import { ChipGroup, Icon, IconButton, type Option, TextBox } from '@/ui';

import type { OwnAdFilter } from '../queries';

type State = OwnAdFilter['state'];

const { states } = myAdsStrings;
const STATE_OPTIONS: Option<State>[] = [
  { value: undefined, label: myAdsStrings.allStates },
  { value: 'active', label: states.active },
  { value: 'paused', label: states.paused },
  { value: 'draft', label: states.draft },
];

const ROW_CLASS = 'min-h-[54px] flex-row items-center gap-1 pe-3.5';

interface StateFilterProps {
  state: State;
  onChange: (state: State) => void;
  onSearch: () => void;
}

export function StateFilter({ state, onChange, onSearch }: StateFilterProps) {
  return (
    <View className={ROW_CLASS}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, paddingStart: GUTTER }}
      >
        <ChipGroup
          label={myAdsStrings.stateFilter}
          options={STATE_OPTIONS}
          value={state}
          onChange={onChange}
        />
      </ScrollView>
      <IconButton
        icon="search"
        variant="card"
        label={myAdsStrings.findByReference}
        onPress={onSearch}
      />
    </View>
  );
}

interface ReferenceSearchBoxProps {
  text: string;
  onChange: (text: string) => void;
  onClose: () => void;
}

export function ReferenceSearchBox({ text, onChange, onClose }: ReferenceSearchBoxProps) {
  return (
    <View className={`${ROW_CLASS} ps-4`}>
      <View className="flex-1">
        <TextBox
          label={myAdsStrings.findByReference}
          placeholder={myAdsStrings.referencePlaceholder}
          leading={<Icon name="search" color="muted" />}
          inputMode="numeric"
          autoFocus
          value={text}
          onChangeText={onChange}
        />
      </View>
      <IconButton icon="close" variant="card" label={myAdsStrings.closeSearch} onPress={onClose} />
    </View>
  );
}
