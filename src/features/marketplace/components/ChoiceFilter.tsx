import { ChipGroup, type Option, Sheet } from '@/ui';

import { FilterPill } from './FilterPill';

interface ChoiceFilterProps<Value> {
  label: string;
  title: string;
  /** The label of the first option, which unsets the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  formatValue: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

/** A filter with a few options. Choosing one applies it and closes the sheet. */
export function ChoiceFilter<Value>(props: ChoiceFilterProps<Value>) {
  const { label, title, anyLabel, options, value, formatValue, onChange } = props;
  return (
    <FilterPill
      label={label}
      valueLabel={value === undefined ? null : formatValue(value)}
      onClear={() => onChange(undefined)}
      renderSheet={(sheet) => (
        <Sheet {...sheet} title={title}>
          <ChipGroup<Value | undefined>
            label={title}
            options={[{ value: undefined, label: anyLabel }, ...options]}
            value={value}
            onChange={(choice) => {
              onChange(choice);
              sheet.onClose();
            }}
          />
        </Sheet>
      )}
    />
  );
}
