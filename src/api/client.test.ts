import {
  mockErrorResponse,
  mockNetworkFailure,
  mockResponse,
  TEST_API_URL,
} from '@/testing/mockServer';

import { apiClient, configureApiClient } from './client';

const getSessionToken = jest.fn<string | null, []>();
const onSessionRevoked = jest.fn();

beforeAll(() => {
  configureApiClient({
    apiUrl: TEST_API_URL,
    deviceId: 'device-1',
    getSessionToken,
    onSessionRevoked,
  });
});

beforeEach(() => {
  getSessionToken.mockReset().mockReturnValue('token-1');
  onSessionRevoked.mockClear();
});

test('a request carries the session token and the device id', async () => {
  const requests = mockResponse('get', '/me', {});

  await apiClient.get('/me');

  expect(requests[0]?.headers.get('Authorization')).toBe('Bearer token-1');
  expect(requests[0]?.headers.get('X-Device-Id')).toBe('device-1');
});

test("a guest's request has no Authorization header", async () => {
  getSessionToken.mockReturnValue(null);
  const requests = mockResponse('get', '/ads', {});

  await apiClient.get('/ads');

  expect(requests[0]?.headers.has('Authorization')).toBe(false);
});

test('a refusal of the current token reports a revoked session', async () => {
  mockErrorResponse('get', '/me', 401, { code: 'unauthenticated' });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onSessionRevoked).toHaveBeenCalledTimes(1);
});

test('a refusal of an earlier token leaves the current session alone', async () => {
  getSessionToken.mockReturnValueOnce('earlier-token');
  mockErrorResponse('get', '/me', 401, { code: 'unauthenticated' });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onSessionRevoked).not.toHaveBeenCalled();
});

test('a request without a response fails with network_unavailable', async () => {
  mockNetworkFailure('get', '/me');

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'network_unavailable' });
});

test("a proxy's error page fails with unexpected_response", async () => {
  mockResponse('get', '/me', '<h1>Bad Gateway</h1>', 502);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unexpected_response' });
});
