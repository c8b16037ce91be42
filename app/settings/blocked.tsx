export { BlockedAdvertisersScreen as default } from '@/features/safety/BlockedAdvertisersScreen';
