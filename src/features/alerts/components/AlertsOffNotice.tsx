import { router } from 'expo-router';

import { PushPermissionNotice } from '@/features/push';
import { useCurrentUserQuery } from '@/features/session';
import { notificationSettingsStrings } from '@/i18n/alerts';
import { Notice } from '@/ui';

/** Says why no push arrives: the account's main switch, or the phone's permission. */
export function AlertsOffNotice() {
  const isMainSwitchOff = useCurrentUserQuery().data?.alertsEnabled === false;
  if (!isMainSwitchOff) return <PushPermissionNotice />;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={notificationSettingsStrings.allOffTitle}
      message={notificationSettingsStrings.mainSwitchOff}
      action={{
        label: notificationSettingsStrings.title,
        onPress: () => router.navigate('/settings/notifications'),
      }}
    />
  );
}
