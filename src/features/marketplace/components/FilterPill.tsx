import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { playSelectionHaptic } from '@/lib/haptics';
import { Icon, type SheetProps, Text, Touchable } from '@/ui';

interface FilterPillProps {
  label: string;
  /** Null while the filter is unset. */
  valueLabel: string | null;
  onClear: () => void;
  renderSheet: (sheet: Omit<SheetProps, 'title'>) => ReactNode;
}

/** Opens a filter's sheet. A set filter shows its value beside a button that clears it. */
export function FilterPill({ label, valueLabel, onClear, renderSheet }: FilterPillProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isSet = valueLabel !== null;

  return (
    <View className="grow flex-row">
      {/* The pill is drawn smaller than its 44-point targets. */}
      <View
        className={`absolute inset-x-0 inset-y-[3px] rounded-full border ${isSet ? 'border-accent bg-accent-tint' : 'border-line bg-card'}`}
      />
      <Touchable
        aria-label={isSet ? `${label}: ${valueLabel}` : label}
        onPress={() => setIsOpen(true)}
        className={`min-h-11 min-w-11 grow flex-row items-center justify-center gap-1 py-1.5 ${isSet ? 'pe-0 ps-3.5' : 'pe-2.5 ps-3'}`}
      >
        <Text variant={isSet ? 'label' : 'detail'} color={isSet ? 'accent' : 'primary'}>
          {valueLabel ?? label}
        </Text>
        {!isSet && <Icon name="chevron-down" size={14} color="muted" />}
      </Touchable>
      {isSet && (
        <Touchable
          aria-label={commonStrings.clearField(label)}
          onPress={() => {
            playSelectionHaptic();
            onClear();
          }}
          className="-me-1 -ms-1 w-11 items-center justify-center"
        >
          <Icon name="close-circle" size={18} color="accent" />
        </Touchable>
      )}
      {renderSheet({ isOpen, onClose: () => setIsOpen(false) })}
    </View>
  );
}
