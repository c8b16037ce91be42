import { useState } from 'react';
import { View } from 'react-native';

import { ApiError, hasErrorCode, limits } from '@/api';
import { signInStrings } from '@/i18n/signIn';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { formatPhone } from '@/lib/phone';
import { Button, Notice, useToast } from '@/ui';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../queries';
import { useLockout } from '../useLockout';
import { CodeField } from './CodeField';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  phone: string;
  resendWaitSec: number;
  onCodeSent: (resendAfterSec: number) => void;
  onChangeNumber: () => void;
}

export function CodeStep({ phone, resendWaitSec, onCodeSent, onChangeNumber }: CodeStepProps) {
  const [code, setCode] = useState('');
  const verifyMutation = useVerifyCodeMutation();
  const requestMutation = useRequestCodeMutation();
  const lockout = useLockout();
  const toast = useToast();
  const errorMessage = lockout.describeError(verifyMutation.error ?? requestMutation.error);

  function verifyCode(completeCode: string) {
    verifyMutation.mutate(
      { phone, code: completeCode },
      {
        onSuccess: playSuccessHaptic,
        onError(error) {
          playErrorHaptic();
          lockout.handleError(error);
          // After a network or server failure the same code can be sent again.
          if (!(error instanceof ApiError && error.isTransient)) setCode('');
        },
      },
    );
  }

  function changeCode(newCode: string) {
    if (verifyMutation.isPending || newCode === code) return;
    setCode(newCode);
    verifyMutation.reset();
    requestMutation.reset();
    if (newCode.length === limits.signInCodeLength) verifyCode(newCode);
  }

  function resendCode() {
    verifyMutation.reset();
    requestMutation.mutate(phone, {
      onSuccess({ resendAfterSec }) {
        setCode('');
        onCodeSent(resendAfterSec);
        toast.showSuccess(signInStrings.codeResent);
      },
      onError: lockout.handleError,
    });
  }

  return (
    <SignInLayout
      title={signInStrings.codeTitle}
      subtitle={signInStrings.codeSubtitle(formatPhone(phone))}
    >
      <CodeField
        code={code}
        onChange={changeCode}
        hasError={hasErrorCode(verifyMutation.error, 'wrong_code')}
        isDisabled={lockout.isActive}
      />
      {errorMessage && <Notice tone="danger" icon="alert-circle" message={errorMessage} />}
      <Button
        className="mt-3"
        label={signInStrings.confirmCode}
        onPress={() => verifyCode(code)}
        isLoading={verifyMutation.isPending || verifyMutation.isSuccess}
        isDisabled={code.length < limits.signInCodeLength}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="plain"
          isCompact
          label={
            resendWaitSec > 0
              ? signInStrings.resendCountdown(resendWaitSec)
              : signInStrings.resendCode
          }
          onPress={resendCode}
          isLoading={requestMutation.isPending}
          isDisabled={resendWaitSec > 0 || lockout.isActive}
        />
        <Button
          variant="plain"
          isCompact
          label={signInStrings.changeNumber}
          onPress={onChangeNumber}
        />
      </View>
    </SignInLayout>
  );
}
