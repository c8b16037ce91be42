import type { Ad, Media, PriceGuidance } from '@/features/ads';

import { TEST_API_URL } from './mockServer';

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const id = overrides.id ?? '1';
  return {
    id,
    kind: 'photo',
    status: 'ready',
    url: `${TEST_API_URL}/media/files/${id}-full`,
    thumbnailUrl: `${TEST_API_URL}/media/files/${id}-card`,
    blurhash: null,
    width: 1600,
    height: 1200,
    durationSec: null,
    ...overrides,
  };
}

/** A two-room apartment in Salmiya at 380, of an advertiser other than `userFixture`. */
export function buildAd(overrides: Partial<Ad> = {}): Ad {
  const id = overrides.id ?? '10';
  return {
    id,
    referenceNumber: `1000${id}`,
    category: 'property',
    state: 'active',
    price: 380,
    areaId: 'salmiya',
    description: 'قريبة من البحر والخدمات',
    propertyType: 'apartment',
    rooms: 2,
    makeId: null,
    modelId: null,
    year: null,
    mileageKm: null,
    createdAt: '2026-01-01T09:00:00Z',
    publishedAt: '2026-01-01T09:00:00Z',
    media: [buildMedia()],
    advertiser: { id: '2', displayName: 'أبو فهد', kind: 'private' },
    shareUrl: `${TEST_API_URL}/a/${id}`,
    ...overrides,
  };
}

/** A 2021 Toyota Camry at 5,200. */
export function buildCarAd(overrides: Partial<Ad> = {}): Ad {
  return buildAd({
    category: 'car',
    price: 5200,
    description: 'صيانة وكالة',
    propertyType: null,
    rooms: null,
    makeId: 'toyota',
    modelId: 'toyota-camry',
    year: 2021,
    mileageKm: 60_000,
    ...overrides,
  });
}

export const priceGuidanceFixture: PriceGuidance = {
  comparableCount: 12,
  lowPrice: 280,
  medianPrice: 305,
  highPrice: 340,
  minPlausiblePrice: 140,
  maxPlausiblePrice: 680,
};
