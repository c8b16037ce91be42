import { router } from 'expo-router';

import { commonStrings } from '@/i18n/common';
import { EmptyState, type IllustrationName } from '@/ui';

interface SignInPromptProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** Replaces the content of a screen that needs a session, and says what signing in gives. */
export function SignInPrompt(props: SignInPromptProps) {
  return (
    <EmptyState
      {...props}
      action={{ label: commonStrings.signIn, onPress: () => router.navigate('/sign-in') }}
    />
  );
}
