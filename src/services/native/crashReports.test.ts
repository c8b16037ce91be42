import * as Sentry from '@sentry/react-native';

import { startCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions() {
  startCrashReports('https://key@sentry.example/1');
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

test.each([
  ['Cannot open https://wa.me/96555123456', 'Cannot open https://wa.me/[number]'],
  ['Code 123456 failed', 'Code [number] failed'],
  ['Bearer eyJhbGci.eyJzdWIi.c2ln', 'Bearer [token]'],
])('the exception %j is reported as %j', (value, expectedValue) => {
  const event = { type: undefined, exception: { values: [{ value }] } };

  const sentEvent = getSentryOptions()?.beforeSend?.(event, {});

  expect(sentEvent).toMatchObject({ exception: { values: [{ value: expectedValue }] } });
});

test('no breadcrumbs are recorded', () => {
  expect(getSentryOptions()?.maxBreadcrumbs).toBe(0);
});
