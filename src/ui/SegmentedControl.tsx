import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two or three equal segments. The first option is on the right. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-lg border border-line bg-card p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-[11px] px-2 ${isSelected ? 'bg-accent-tint' : 'bg-transparent'}`}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color} align="center" className="shrink">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
