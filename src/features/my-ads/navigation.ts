import { router } from 'expo-router';

import { getAdPath } from '@/features/ads';

export function goToMyAds(): void {
  router.dismissTo('/my-ads');
}

export function openNewAd(): void {
  router.push('/ads/new');
}

export function openAdEditor(adId: string): void {
  router.push(`${getAdPath(adId)}/edit`);
}

export function openAdStats(adId: string): void {
  router.push(`${getAdPath(adId)}/stats`);
}
