import { router } from 'expo-router';

import { getAdPath } from '@/features/ads';
import { goToTab } from '@/lib/navigation';

export function goToMyAds(): void {
  goToTab('/my-ads');
}

// Unlike push, navigate opens one screen for a double tap. Two editors would share one draft.

export function openNewAd(): void {
  router.navigate('/ads/new');
}

export function openAdEditor(adId: string): void {
  router.navigate(`${getAdPath(adId)}/edit`);
}

export function openAdStats(adId: string): void {
  router.navigate(`${getAdPath(adId)}/stats`);
}
