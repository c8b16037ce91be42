import { router } from 'expo-router';

import { type User, useUpdateUserMutation } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { ListGroup, ListRow, SwitchRow, useToast } from '@/ui';

export function AlertsGroup({ user }: { user: User }) {
  const updateMutation = useUpdateUserMutation();
  const toast = useToast();
  const pendingValue = updateMutation.isPending
    ? updateMutation.variables.alertsEnabled
    : undefined;

  return (
    <ListGroup title={accountStrings.alertsGroup}>
      <SwitchRow
        icon="notifications-outline"
        label={accountStrings.alertsSwitch}
        detail={accountStrings.alertsSwitchDetail}
        isOn={pendingValue ?? user.alertsEnabled}
        onChange={(alertsEnabled) =>
          updateMutation.mutate({ alertsEnabled }, { onError: toast.showError })
        }
      />
      <ListRow
        icon="options-outline"
        label={accountStrings.notificationSettings}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </ListGroup>
  );
}
