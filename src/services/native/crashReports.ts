import * as Sentry from '@sentry/react-native';

const PHONE_OR_CODE = /[0-9٠-٩][0-9٠-٩ -]{4,}[0-9٠-٩]/g;
const SESSION_TOKEN = /eyJ[\w.-]+/g;

function redactSecrets(text: string): string {
  return text.replace(SESSION_TOKEN, '[token]').replace(PHONE_OR_CODE, '[number]');
}

/** Starts Sentry, which stays disabled without a `dsn`. */
export function startCrashReports(dsn: string | undefined): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record request URLs, console output and the labels of tapped controls.
    maxBreadcrumbs: 0,
    beforeSend(event) {
      // An error from Linking quotes its URL, and a WhatsApp URL holds a phone number.
      for (const exception of event.exception?.values ?? []) {
        exception.value &&= redactSecrets(exception.value);
      }
      return event;
    },
  });
}

export function reportError(error: Error): void {
  Sentry.captureException(error);
}
