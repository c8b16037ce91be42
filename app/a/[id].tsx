export { SharedAdRedirect as default } from '@/features/ad-detail/SharedAdRedirect';
