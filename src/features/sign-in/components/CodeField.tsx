import times from 'lodash/times';
import { TextInput, View } from 'react-native';

import { limits } from '@/api';
import { signInStrings } from '@/i18n/signIn';
import { normalizeDigits } from '@/lib/numberInput';
import { Text } from '@/ui';

const CODE_LENGTH = limits.signInCodeLength;

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
  isDisabled: boolean;
}

/** One transparent input over the digit boxes, so that SMS autofill and pasting work. */
export function CodeField({ code, onChange, hasError, isDisabled }: CodeFieldProps) {
  function getBorderClass(index: number): string {
    if (hasError) return 'border-danger';
    return index === code.length && !isDisabled ? 'border-accent' : 'border-line';
  }

  return (
    <View>
      <View aria-hidden className="flex-row-reverse gap-2">
        {times(CODE_LENGTH, (index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 justify-center rounded-lg border-[1.5px] bg-inset ${getBorderClass(index)}`}
          >
            <Text variant="title" align="center" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={signInStrings.codeLabel}
        value={code}
        onChangeText={(text) =>
          onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
