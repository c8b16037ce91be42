import { commonStrings } from '@/i18n/common';
import { pushStrings } from '@/i18n/push';
import { useServices } from '@/services/ServicesContext';
import { Notice } from '@/ui';

import { usePushPermission, useRequestPushPermission } from './queries';

/** Says that this phone receives no pushes, and offers the way to allow them. */
export function PushPermissionNotice() {
  const { linkOpener } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={pushStrings.offTitle}
      message={isDenied ? pushStrings.deniedMessage : pushStrings.requestableMessage}
      action={
        isDenied
          ? { label: commonStrings.openSettings, onPress: () => linkOpener.openSystemSettings() }
          : { label: pushStrings.allow, onPress: requestPermission }
      }
    />
  );
}
