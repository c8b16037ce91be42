import { router } from 'expo-router';

/** A screen that a link opened may have nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every pushed screen and selects a tab. `router.dismissTo` would keep the current tab. */
export function goToTab(path: '/' | '/my-searches' | '/my-ads'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

export function goToMarketplace(): void {
  goToTab('/');
}
