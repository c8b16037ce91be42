export { AdStatsScreen as default } from '@/features/my-ads/AdStatsScreen';
