export { NotificationSettingsScreen as default } from '@/features/alerts/NotificationSettingsScreen';
