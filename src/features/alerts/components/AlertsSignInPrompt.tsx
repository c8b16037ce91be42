import { SignInPrompt } from '@/features/session';
import { inboxStrings } from '@/i18n/alerts';
import { ScrollContent } from '@/ui';

export function AlertsSignInPrompt() {
  return (
    <ScrollContent>
      <SignInPrompt
        illustration="alerts"
        title={inboxStrings.signInTitle}
        message={inboxStrings.signInMessage}
      />
    </ScrollContent>
  );
}
