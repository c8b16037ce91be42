export { AdDetailScreen as default } from '@/features/ad-detail/AdDetailScreen';
