export { AlertInboxScreen as default } from '@/features/alerts/AlertInboxScreen';
