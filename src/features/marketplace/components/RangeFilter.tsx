import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { marketplaceStrings, type RangeStrings } from '@/i18n/marketplace';
import { playErrorHaptic, playSelectionHaptic } from '@/lib/haptics';
import type { NumberRule } from '@/lib/numberInput';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { Button, Chip, Notice, NumberField, Sheet } from '@/ui';

import { formatRange, parseRange, type Range, type RangeText, toRangeText } from '../range';
import { FilterPill } from './FilterPill';

interface RangeFormProps {
  strings: RangeStrings;
  rule: NumberRule;
  unit?: string;
  /** Common ranges, each applied in one tap. */
  presets: Range[];
  value: Range;
  onChange: (range: Range) => void;
}

/** Holds the typed text itself, so that a keystroke renders nothing outside the sheet. */
function RangeForm(props: RangeFormProps & { onClose: () => void }) {
  const { strings, rule, unit, presets, value, onChange, onClose } = props;
  const [text, setText] = useState(() => toRangeText(value));
  const debouncedText = useDebouncedValue(text);
  // Errors are debounced too, since a partial value such as "4" of "400" may be out of range.
  const { minError, maxError, isReversed } = parseRange(debouncedText, rule);

  function applyText(rangeText: RangeText): boolean {
    const { range } = parseRange(rangeText, rule);
    if (range && !isEqual(range, value)) onChange(range);
    return range !== null;
  }

  const applyDebouncedText = useEffectEvent(applyText);
  useEffect(() => {
    applyDebouncedText(debouncedText);
  }, [debouncedText]);

  function submitText(rangeText: RangeText) {
    setText(rangeText);
    if (applyText(rangeText)) onClose();
    else playErrorHaptic();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {presets.map((preset) => (
          <Chip
            key={`${preset.min}-${preset.max}`}
            label={formatRange(preset, strings) ?? ''}
            isSelected={isEqual(toRangeText(preset), text)}
            onPress={() => {
              playSelectionHaptic();
              submitText(toRangeText(preset));
            }}
          />
        ))}
      </View>
      <View className="-mb-2 flex-row gap-3">
        <NumberField
          label={strings.minLabel}
          unit={unit}
          value={text.min}
          error={minError}
          onChangeText={(min) => setText({ ...text, min })}
          className="flex-1"
        />
        <NumberField
          label={strings.maxLabel}
          unit={unit}
          value={text.max}
          error={maxError}
          onChangeText={(max) => setText({ ...text, max })}
          className="flex-1"
        />
      </View>
      {isReversed && <Notice tone="danger" icon="alert-circle" message={strings.reversed} />}
      <Button label={marketplaceStrings.showAds} onPress={() => submitText(text)} />
    </>
  );
}

interface RangeFilterProps extends RangeFormProps {
  label: string;
  title: string;
}

export function RangeFilter({ label, title, ...form }: RangeFilterProps) {
  return (
    <FilterPill
      label={label}
      valueLabel={formatRange(form.value, form.strings)}
      onClear={() => form.onChange({})}
      renderSheet={(sheet) => (
        <Sheet {...sheet} title={title}>
          <RangeForm {...form} onClose={sheet.onClose} />
        </Sheet>
      )}
    />
  );
}
