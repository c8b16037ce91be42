import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useCurrentUserQuery } from '@/features/session';
import { goBack } from '@/lib/navigation';

import { CodeStep } from './components/CodeStep';
import { PhoneStep } from './components/PhoneStep';
import { ProfileStep } from './components/ProfileStep';
import { useCountdown } from './useCountdown';

export function SignInScreen() {
  const [phone, setPhone] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const resendCountdown = useCountdown();
  const user = useCurrentUserQuery().data;
  const isComplete = Boolean(user?.displayName);

  useFocusEffect(
    useCallback(() => {
      if (isComplete) goBack();
    }, [isComplete]),
  );

  function handleCodeSent(resendAfterSec: number) {
    resendCountdown.start(resendAfterSec);
    setIsCodeSent(true);
  }

  // Stays true after the profile is saved, so that ProfileStep renders during the exit animation.
  const [isNewUser, setIsNewUser] = useState(false);
  if (user?.displayName === null && !isNewUser) setIsNewUser(true);

  if (user && isNewUser) return <ProfileStep user={user} />;
  if (!isCodeSent) {
    return <PhoneStep phone={phone} onPhoneChange={setPhone} onCodeSent={handleCodeSent} />;
  }
  return (
    <CodeStep
      phone={phone}
      resendWaitSec={resendCountdown.remainingSec}
      onCodeSent={handleCodeSent}
      onChangeNumber={() => setIsCodeSent(false)}
    />
  );
}
