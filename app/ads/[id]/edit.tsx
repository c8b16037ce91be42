export { EditAdScreen as default } from '@/features/ad-editor/EditAdScreen';
