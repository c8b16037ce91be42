import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected = false, icon, trailingIcon, ...props }: ChipProps) {
  const color = isSelected ? 'accent' : 'primary';
  const stateClass = isSelected ? 'border-accent bg-accent-tint' : 'border-line bg-card';
  return (
    <Touchable
      aria-label={label}
      className="min-h-11 max-w-full justify-center py-[3px]"
      {...props}
    >
      <View
        className={`min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${stateClass}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant={isSelected ? 'label' : 'detail'} color={color} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among wrapping chips. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}
