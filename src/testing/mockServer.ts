import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

import type { Schemas } from '@/api';

import { catalogFixture, userFixture } from './fixtures';

export const TEST_API_URL = 'http://localhost:8000';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RecordedRequest {
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

function createGetHandler(path: string, body: JsonBodyType) {
  return http.get(TEST_API_URL + path, () => HttpResponse.json(body));
}

export const emptyPage = { items: [], nextCursor: null };

/** Answers the requests that the tabs make, as for a user who has nothing yet. */
export const mockServer = setupServer(
  createGetHandler('/catalog', catalogFixture),
  createGetHandler('/ads', emptyPage),
  createGetHandler('/searches', { items: [] }),
  createGetHandler('/alerts/unread-count', { unreadCount: 0 }),
  createGetHandler('/price-guidance', { guidance: null }),
  createGetHandler('/me', userFixture),
  createGetHandler('/me/ads', emptyPage),
  createGetHandler('/me/favourite-ids', { adIds: [] }),
  http.put(`${TEST_API_URL}/me/push-token`, () => new HttpResponse(null, { status: 204 })),
);

/** Gives a fixed response until the test ends. Returns the requests that it receives. */
export function mockResponse<Body extends JsonBodyType>(
  method: Method,
  path: string,
  body?: Body,
  status = body === undefined ? 204 : 200,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  mockServer.use(
    http[method](TEST_API_URL + path, async ({ request }) => {
      const requestText = await request.text();
      requests.push({
        query: Object.fromEntries(new URL(request.url).searchParams),
        headers: request.headers,
        body: requestText === '' ? undefined : JSON.parse(requestText),
      });
      return HttpResponse.json(body, { status });
    }),
  );
  return requests;
}

export function mockErrorResponse(
  method: Method,
  path: string,
  status: number,
  error: Omit<Schemas['Error'], 'message'>,
): RecordedRequest[] {
  return mockResponse(method, path, { message: error.code, ...error }, status);
}

export function mockNetworkFailure(method: Method, path: string): void {
  mockServer.use(http[method](TEST_API_URL + path, () => HttpResponse.error()));
}
