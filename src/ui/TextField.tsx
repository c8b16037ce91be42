import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { fontFamilies, useTheme } from '@/theme';

import { Field, type FieldProps, getFieldBoxClass } from './Field';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextBoxProps extends Omit<TextInputProps, 'className'> {
  /** Read by screen readers. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input without a visible label, for search boxes. Forms use TextField. */
export function TextBox({ label, hasError = false, leading, trailing, ...props }: TextBoxProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={getFieldBoxClass(hasError, isFocused)}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        // TextInput's sides are not swapped in a right-to-left layout, and lineHeight clips it.
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: props.multiline ? 120 : 48,
            paddingVertical: props.multiline ? 12 : 0,
            textAlign: 'right',
            textAlignVertical: props.multiline ? 'top' : 'center',
            fontFamily: fontFamilies.regular,
            fontSize: 16,
            color: colors.primary,
          },
          props.style,
        ]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'hasError'>;

export function TextField({ note, hint, error, className, ...props }: TextFieldProps) {
  return (
    <Field label={props.label} note={note} hint={hint} error={error} className={className}>
      <TextBox hasError={error !== undefined} {...props} />
    </Field>
  );
}

/** Holds the text as typed. `createNumberSchema` or `parseNumberInput` reads it. */
export function NumberField({ unit, ...props }: TextFieldProps & { unit?: string }) {
  return (
    <TextField
      inputMode="numeric"
      trailing={
        unit !== undefined && (
          <Text variant="detail" color="muted">
            {unit}
          </Text>
        )
      }
      {...props}
    />
  );
}
