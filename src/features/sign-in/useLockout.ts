import { hasErrorCode } from '@/api';
import { getErrorMessage } from '@/i18n/errors';
import { signInStrings } from '@/i18n/signIn';

import { useCountdown } from './useCountdown';

/** The lockout that follows too many wrong codes, during which both sign-in calls are refused. */
export function useLockout() {
  const { remainingSec, start } = useCountdown();
  const isActive = remainingSec > 0;

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'too_many_attempts')) start(error.retryAfterSec ?? 0);
  }

  /** The countdown while it runs, and otherwise the message for `error`. */
  function describeError(error: Error | null): string | undefined {
    if (isActive) return signInStrings.lockoutCountdown(remainingSec);
    if (error === null || hasErrorCode(error, 'too_many_attempts')) return undefined;
    return getErrorMessage(error);
  }

  return { isActive, handleError, describeError };
}
