import { router } from 'expo-router';

import { inboxStrings } from '@/i18n/alerts';
import { IconButton } from '@/ui';

import { useUnreadAlertCount } from '../queries';

/** Opens the inbox. Requires a session. */
export function AlertBell() {
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      icon="notifications-outline"
      variant="card"
      label={inboxStrings.bell(unreadCount)}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/alerts')}
    />
  );
}
