export { GalleryScreen as default } from '@/features/ad-detail/GalleryScreen';
