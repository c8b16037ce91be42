import { View } from 'react-native';

import { getFieldErrorMessage } from '@/i18n/errors';
import { isolateLeftToRight } from '@/i18n/format';
import { signInStrings } from '@/i18n/signIn';
import { COUNTRY_CODE, extractNationalNumber } from '@/lib/phone';
import { Button, Notice, Text, TextField } from '@/ui';

import { useRequestCodeMutation } from '../queries';
import { useLockout } from '../useLockout';
import { SignInLayout } from './SignInLayout';

interface PhoneStepProps {
  phone: string;
  onPhoneChange: (phone: string) => void;
  onCodeSent: (resendAfterSec: number) => void;
}

export function PhoneStep({ phone, onPhoneChange, onCodeSent }: PhoneStepProps) {
  const codeRequest = useRequestCodeMutation();
  const lockout = useLockout();
  const phoneError = getFieldErrorMessage(codeRequest.error, 'phone');
  const requestError = phoneError ? undefined : lockout.describeError(codeRequest.error);

  function requestCode() {
    codeRequest.mutate(phone, {
      onSuccess: ({ resendAfterSec }) => onCodeSent(resendAfterSec),
      onError: lockout.handleError,
    });
  }

  return (
    <SignInLayout title={signInStrings.phoneTitle} subtitle={signInStrings.phoneSubtitle}>
      <TextField
        label={signInStrings.phoneLabel}
        hint={signInStrings.phoneHint}
        error={phoneError}
        placeholder={isolateLeftToRight(signInStrings.phonePlaceholder)}
        value={phone}
        onChangeText={(text) => {
          codeRequest.reset();
          onPhoneChange(extractNationalNumber(text));
        }}
        onSubmitEditing={requestCode}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        style={{ textAlign: 'left', writingDirection: 'ltr', fontSize: 18 }}
        trailing={
          <View className="border-s border-line-strong ps-3">
            <Text variant="bodyStrong" color="secondary">
              {isolateLeftToRight(COUNTRY_CODE)}
            </Text>
          </View>
        }
      />
      {requestError && <Notice tone="danger" icon="alert-circle" message={requestError} />}
      <Button
        label={signInStrings.sendCode}
        onPress={requestCode}
        isLoading={codeRequest.isPending}
        isDisabled={phone === '' || lockout.isActive}
      />
    </SignInLayout>
  );
}
