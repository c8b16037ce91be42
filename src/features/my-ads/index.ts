export { MissingAd } from './components/MissingAd';
export { goToMyAds } from './navigation';
export { useAdStatsQuery, useRefreshAdLists, useStoreChangedAd } from './queries';
