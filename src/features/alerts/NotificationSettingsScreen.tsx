import { View } from 'react-native';

import { PushPermissionNotice, usePushPermission } from '@/features/push';
import { useCurrentUserQuery, useIsSignedIn, type User } from '@/features/session';
import { notificationSettingsStrings as strings } from '@/i18n/alerts';
import { useServices } from '@/services/ServicesContext';
import {
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  SwitchRow,
} from '@/ui';

import { AlertsSignInPrompt } from './components/AlertsSignInPrompt';
import { QuietHoursGroup } from './components/QuietHoursGroup';
import { SearchAlertsGroup } from './components/SearchAlertsGroup';
import { useAlertPreferences } from './useAlertPreferences';

const skeleton = (
  <View className="gap-4">
    <Skeleton className="h-[120px] rounded-xl" />
    <Skeleton className="h-24 rounded-xl" />
  </View>
);

function NotificationSettings({ user }: { user: User }) {
  const { linkOpener } = useServices();
  const isPermissionGranted = usePushPermission() === 'granted';
  const { preferences, changePreferences } = useAlertPreferences(user);
  const { alertsEnabled } = preferences;

  return (
    <>
      <PushPermissionNotice />
      <ListGroup>
        <SwitchRow
          icon="notifications-outline"
          label={strings.mainSwitch}
          detail={alertsEnabled ? strings.mainSwitchOn : strings.mainSwitchOff}
          isOn={alertsEnabled}
          onChange={(isOn) => changePreferences({ alertsEnabled: isOn })}
        />
        {isPermissionGranted && (
          <ListRow
            icon="phone-portrait-outline"
            label={strings.systemPermission}
            value={strings.permissionGranted}
            onPress={() => linkOpener.openSystemSettings()}
          />
        )}
      </ListGroup>
      <QuietHoursGroup user={user} />
      <SearchAlertsGroup
        title={alertsEnabled ? strings.searchesTitle : strings.searchesPausedTitle}
      />
    </>
  );
}

export function NotificationSettingsScreen() {
  const userQuery = useCurrentUserQuery();
  return (
    <Screen>
      <ScreenHeader title={strings.title} />
      {useIsSignedIn() ? (
        <ScrollContent>
          {userQuery.data ? (
            <NotificationSettings user={userQuery.data} />
          ) : (
            <QueryPlaceholder query={userQuery} skeleton={skeleton} />
          )}
        </ScrollContent>
      ) : (
        <AlertsSignInPrompt />
      )}
    </Screen>
  );
}
