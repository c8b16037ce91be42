export { AdvertiserScreen as default } from '@/features/marketplace/AdvertiserScreen';
