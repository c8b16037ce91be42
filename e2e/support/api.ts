import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type AxiosInstance, create } from 'axios';

import type { Schemas } from '@/api/types';

import { API_URL } from './addresses';

export const PHOTO_PATH = path.join(
  __dirname,
  '../../server/dev/demo/images/property/living-room-sea-view.webp',
);

export const DEMO_SEEKER_PHONE = '50000001';
export const DEMO_DEALERSHIP_PHONE = '50000002';

export const guestApi = create({ baseURL: API_URL });

export interface TestUser {
  /** 8 digits, without the country code. */
  phone: string;
  token: string;
  /** Calls the API with this user's session. */
  api: AxiosInstance;
}

export function generatePhone(): string {
  return String(randomInt(90_000_000, 100_000_000));
}

export async function getSignInCode(phone: string): Promise<string> {
  return (await guestApi.get('/dev/sms', { params: { phone: `+965${phone}` } })).data.code;
}

export async function signIn(phone: string): Promise<TestUser> {
  await guestApi.post('/auth/code', { phone });
  const code = await getSignInCode(phone);
  const { token } = (await guestApi.post('/auth/verify', { phone, code })).data;
  const api = create({ baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } });
  return { phone, token, api };
}

export async function createUser(profile: Partial<Schemas['User']> = {}): Promise<TestUser> {
  const user = await signIn(generatePhone());
  await user.api.patch('/me', { displayName: 'نورة', kind: 'private', ...profile });
  return user;
}

type AdFields = Partial<Schemas['Ad']>;

export const APARTMENT: AdFields = {
  category: 'property',
  propertyType: 'apartment',
  areaId: 'salmiya',
  rooms: 2,
  price: 380,
};

export const CAR: AdFields = {
  category: 'car',
  areaId: 'salmiya',
  makeId: 'toyota',
  modelId: 'toyota-camry',
  year: 2021,
  mileageKm: 60_000,
  price: 5200,
};

export async function publishAd(
  { api }: TestUser,
  fields: AdFields,
  photoPaths = [PHOTO_PATH],
): Promise<Schemas['Ad']> {
  const adId = (await api.post('/ads', fields)).data.id;
  for (const photoPath of photoPaths) {
    const photo = await readFile(photoPath);
    const upload = (await api.post('/media', { adId, kind: 'photo', sizeBytes: photo.length }))
      .data;
    await guestApi.put(upload.uploadUrl, photo, {
      headers: { 'Content-Type': 'application/octet-stream' },
    });
    await api.post(`/media/${upload.id}/complete`);
  }
  return (await api.post(`/ads/${adId}/publish`)).data;
}
