import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { userFixture } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { mockErrorResponse, mockNetworkFailure, mockResponse } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import { TICK_INTERVAL_MS } from './useCountdown';

const newUser = { ...userFixture, displayName: null, kind: null };

async function submitPhone(phone = '55123456') {
  fireEvent.changeText(await screen.findByLabelText('رقم الموبايل'), phone);
  await pressButton('أرسل الرمز');
}

async function openCodeStep() {
  mockResponse('post', '/auth/code', { resendAfterSec: 45 });
  const app = renderApp('/sign-in');
  await submitPhone();
  await screen.findByLabelText('رمز التحقق');
  return app;
}

function enterCode(code = '123456') {
  fireEvent.changeText(screen.getByLabelText('رمز التحقق'), code);
}

/** Skips the timers in between, as a phone does while the app is in the background. */
function advanceClock(durationSec: number) {
  jest.setSystemTime(Date.now() + durationSec * 1000);
  return act(() => jest.advanceTimersByTimeAsync(TICK_INTERVAL_MS));
}

describe('phone step', () => {
  test('a pasted international number is sent as its 8 digits', async () => {
    const requests = mockResponse('post', '/auth/code', { resendAfterSec: 45 });
    renderApp('/sign-in');

    await submitPhone('+٩٦٥ ٥٥١٢ ٣٤٥٦');

    await waitFor(() => expect(requests[0]?.body).toEqual({ phone: '55123456' }));
  });

  test('a fixed-line number is refused with the cause', async () => {
    mockErrorResponse('post', '/auth/code', 422, {
      code: 'invalid_input',
      fieldErrors: { phone: ['not_a_mobile_number'] },
    });
    renderApp('/sign-in');

    await submitPhone('22123456');

    expect(await screen.findByText(/هذا ليس رقم موبايل/)).toBeOnTheScreen();
  });

  test('pressing the return key twice requests one code', async () => {
    const requests = mockResponse('post', '/auth/code', { resendAfterSec: 45 });
    renderApp('/sign-in');
    const phoneField = await screen.findByLabelText('رقم الموبايل');
    fireEvent.changeText(phoneField, '55123456');

    fireEvent(phoneField, 'submitEditing');
    await act(() => jest.advanceTimersByTimeAsync(0));
    fireEvent(phoneField, 'submitEditing');

    await screen.findByLabelText('رمز التحقق');
    expect(requests).toHaveLength(1);
  });

  test('no network is explained', async () => {
    mockNetworkFailure('post', '/auth/code');
    renderApp('/sign-in');

    await submitPhone();

    expect(await screen.findByText(/لا يوجد اتصال/)).toBeOnTheScreen();
  });

  test('a code that was sent a moment ago can still be entered', async () => {
    mockErrorResponse('post', '/auth/code', 429, { code: 'code_recently_sent', retryAfterSec: 20 });
    renderApp('/sign-in');

    await submitPhone();

    expect(await screen.findByLabelText('رمز التحقق')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('six Arabic-Indic digits sign the user in without a tap', async () => {
    const requests = mockResponse('post', '/auth/verify', { token: 'token-1', user: userFixture });
    const { services } = await openCodeStep();

    enterCode('١٢٣٤٥٦');

    await waitFor(() => expect(services.sessionTokenStore.getToken()).toBe('token-1'));
    expect(requests[0]?.body).toEqual({ phone: '55123456', code: '123456' });
  });

  test.each([
    ['wrong_code', /الرمز غير صحيح/],
    ['code_expired', /انتهت صلاحية الرمز/],
  ] as const)('%s has its own message', async (code, expectedMessage) => {
    mockErrorResponse('post', '/auth/verify', 401, { code });
    await openCodeStep();

    enterCode();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the code is kept when the network fails', async () => {
    mockNetworkFailure('post', '/auth/verify');
    await openCodeStep();

    enterCode();

    await screen.findByText(/لا يوجد اتصال/);
    expect(screen.getByLabelText('رمز التحقق')).toHaveDisplayValue('123456');
  });

  test('the code is kept when the server fails', async () => {
    mockErrorResponse('post', '/auth/verify', 503, { code: 'service_unavailable' });
    await openCodeStep();

    enterCode();

    await screen.findByText(/حدث خلل عندنا/);
    expect(screen.getByLabelText('رمز التحقق')).toHaveDisplayValue('123456');
  });

  test('too many attempts show a countdown for 60 seconds', async () => {
    mockErrorResponse('post', '/auth/verify', 429, {
      code: 'too_many_attempts',
      retryAfterSec: 60,
    });
    await openCodeStep();

    enterCode();

    expect(await screen.findByText(/محاولات كثيرة.*(1:00|0:59)/)).toBeOnTheScreen();
    await advanceClock(60);
    expect(screen.queryByText(/محاولات كثيرة/)).toBeNull();
  });

  test('a new code can be requested only after the countdown', async () => {
    await openCodeStep();
    expect(screen.getByRole('button', { name: /رمز جديد بعد/ })).toBeDisabled();

    await advanceClock(45);

    expect(screen.getByRole('button', { name: 'أرسل رمزاً جديداً' })).toBeEnabled();
  });

  test('changing the number returns to the typed number', async () => {
    await openCodeStep();

    await pressButton('تغيير الرقم');

    expect(screen.getByLabelText('رقم الموبايل')).toHaveDisplayValue('55123456');
  });
});

describe('profile step', () => {
  test('an interrupted first sign-in resumes when the app starts', async () => {
    mockResponse('get', '/me', newUser);

    renderApp('/', { isSignedIn: true });

    expect(await screen.findByText('عرّفنا بنفسك')).toBeOnTheScreen();
  });

  test('the name and the kind are saved', async () => {
    mockResponse('get', '/me', newUser);
    const requests = mockResponse('patch', '/me', userFixture);
    renderApp('/sign-in', { isSignedIn: true });

    fireEvent.changeText(await screen.findByLabelText('الاسم'), ' معرض الخليج ');
    fireEvent.press(screen.getByRole('radio', { name: 'معرض أو مكتب' }));
    await pressButton('موافق، ابدأ');

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ displayName: 'معرض الخليج', kind: 'dealership' }),
    );
  });

  test('an empty name is refused beside its field', async () => {
    mockResponse('get', '/me', newUser);
    renderApp('/sign-in', { isSignedIn: true });

    await pressButton('موافق، ابدأ');

    expect(await screen.findByText('اكتب الاسم')).toBeOnTheScreen();
  });
});
