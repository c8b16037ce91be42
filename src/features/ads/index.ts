export { AdCard, AdCardSkeleton } from './components/AdCard';
export { AdPrice } from './components/AdPrice';
export { AdRow, AdRowSkeleton } from './components/AdRow';
export { AdvertiserIdentity } from './components/AdvertiserIdentity';
export { AdCover, MediaImage } from './components/MediaImage';
export { PriceGuidanceBar } from './components/PriceGuidanceBar';
export { formatAdPrice, formatAdSummary, formatAdTitle } from './format';
export { usePriceGuidanceQuery } from './priceGuidance';
export {
  adKeys,
  type AdListParams,
  getAdPath,
  useAdListQuery,
  useAdQuery,
  useOpenAd,
} from './queries';
export type { Ad, Media, PriceGuidance } from './types';
