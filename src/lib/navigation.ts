import { router } from 'expo-router';

/** A screen that a link opened may have nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goToMarketplace(): void {
  router.dismissTo('/');
}
