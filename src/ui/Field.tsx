import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line: a counter, or "optional". */
  note?: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, and a reserved line under it so that an error moves nothing. */
export function Field({
  label,
  note,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={className}>
      <View className="mb-1.5 flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {note !== undefined && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      {children}
      <Text
        variant="caption"
        color={error ? 'danger' : 'muted'}
        aria-live="polite"
        className="mt-0.5 min-h-5"
      >
        {error ?? hint}
      </Text>
    </View>
  );
}

export function getFieldBoxClass(hasError: boolean, isFocused: boolean): string {
  const idleBorderClass = isFocused ? 'border-accent' : 'border-line';
  const borderClass = hasError ? 'border-danger' : idleBorderClass;
  return `min-h-[50px] flex-row items-center gap-2 rounded-lg border bg-inset px-3.5 ${borderClass}`;
}
