import type { Locator, Page } from '@playwright/test';

import { API_URL } from './addresses';
import type { TestUser } from './api';

/** Opens the preview at `path`, as a guest or signed in as `user`. Call it once for a page. */
export async function openApp(page: Page, path: string, user?: TestUser): Promise<void> {
  await page.addInitScript(
    ({ apiUrl, token }) => {
      // After a reload the app keeps its own state, such as a sign-out.
      if (sessionStorage.getItem('api-url')) return;
      sessionStorage.setItem('api-url', apiUrl);
      if (token) sessionStorage.setItem('session-token', token);
    },
    { apiUrl: API_URL, token: user?.token },
  );
  await page.goto(path);
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Leaves the API's requests under `path` unanswered, for a loading state. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}*`, () => {});
}

/** Answers the API's requests under `path` with a server error. */
export async function failRequests(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}*`, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Injected by a test.' },
    }),
  );
}

/** Disconnects the app from the API. The preview's own files still load, as a phone's do. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = `${API_URL}/**`;
  if (isOffline) await page.route(apiPattern, (route) => route.abort());
  else await page.unroute(apiPattern);

  const reportConnection = (isOnline: boolean) => {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    Reflect.get(navigator, 'connection')?.dispatchEvent(new Event('change'));
  };
  await page.addInitScript(reportConnection, !isOffline);
  await page.evaluate(reportConnection, !isOffline);
}
