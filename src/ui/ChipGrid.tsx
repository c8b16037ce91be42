import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import type { ChoiceProps, Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface GridOption<Value> extends Omit<Option<Value>, 'icon'> {
  /** Defaults to 1. The columns of a row share its width equally. */
  columnSpan?: number;
  isDisabled?: boolean;
}

interface ChipGridProps<Value> extends Omit<ChoiceProps<Value>, 'options'> {
  /** At most six columns a row, which keeps a 44-point target on the narrowest phone. */
  rows: GridOption<Value>[][];
}

interface GridChipProps {
  option: GridOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function GridChip({ option, isSelected, onPress }: GridChipProps) {
  const { label, columnSpan = 1, isDisabled = false } = option;
  const stateClass = isSelected ? 'border-accent bg-accent-tint' : 'border-line bg-card';
  return (
    <View style={{ flex: columnSpan }} className={isDisabled ? 'opacity-45' : 'opacity-100'}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        className="p-[3px]"
      >
        <View className={`min-h-[38px] justify-center rounded-full border ${stateClass}`}>
          <Text
            variant={isSelected ? 'label' : 'detail'}
            color={isSelected ? 'accent' : 'primary'}
            align="center"
          >
            {label}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

/** One choice among short labels, such as numbers, in rows that fill the width. */
export function ChipGrid<Value>({ label, rows, value, onChange }: ChipGridProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-1">
      {rows.map((options, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {options.map((option) => (
            <GridChip
              key={option.label}
              option={option}
              isSelected={option.value === value}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
