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
  const requestMutation = useRequestCodeMutation();
  const lockout = useLockout();
  const phoneError = getFieldErrorMessage(requestMutation.error, 'phone');
  const requestError = phoneError ? undefined : lockout.describeError(requestMutation.error);
  const isDisabled = phone === '' || lockout.isActive;

  function requestCode() {
    // The keyboard's return key submits even while the button is disabled.
    if (isDisabled || requestMutation.isPending) return;
    requestMutation.mutate(phone, {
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
          requestMutation.reset();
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
        isLoading={requestMutation.isPending}
        isDisabled={isDisabled}
      />
    </SignInLayout>
  );
}
