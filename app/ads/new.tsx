export { NewAdScreen as default } from '@/features/ad-editor/NewAdScreen';
