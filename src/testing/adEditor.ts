import { fireEvent, screen } from '@testing-library/react-native';

import type { Ad } from '@/features/ads';

import { buildAd, buildMedia } from './adFixtures';
import { userFixture } from './fixtures';
import { mockErrorResponse, mockResponse, TEST_API_URL } from './mockServer';
import { renderApp } from './renderApp';

const { id, displayName, kind } = userFixture;
export const activeAd = buildAd({ advertiser: { id, displayName, kind } });
export const draftAd: Ad = { ...activeAd, state: 'draft' };

export async function typeRent(text: string) {
  fireEvent.changeText(await screen.findByLabelText('الإيجار الشهري'), text);
}

/** Renders the editor of `ad`, with responses for one upload and for submitting. */
export function openEditor(ad: Ad = draftAd) {
  mockResponse('get', '/ads/10', ad);
  mockResponse('put', '/ads/10/media-order', ad);
  mockResponse('post', '/media', { id: '7', uploadUrl: `${TEST_API_URL}/upload` }, 201);
  mockResponse('post', '/media/7/complete', buildMedia({ id: '7' }));
  mockErrorResponse('get', '/ads/10/stats', 404, { code: 'not_found' });
  return {
    updates: mockResponse('patch', '/ads/10', ad),
    publications: mockResponse('post', '/ads/10/publish', activeAd),
    ...renderApp('/ads/10/edit', { isSignedIn: true }),
  };
}
