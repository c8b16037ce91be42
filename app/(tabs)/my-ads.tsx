export { MyAdsScreen as default } from '@/features/my-ads/MyAdsScreen';
