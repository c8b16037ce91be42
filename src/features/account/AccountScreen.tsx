import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useCurrentUserQuery, useIsSignedIn } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { favouriteStrings } from '@/i18n/favourites';
import { safetyStrings } from '@/i18n/safety';
import { BrandMark, ListGroup, ListRow, Screen, ScrollContent, TabHeader, Text } from '@/ui';

import { AlertsGroup } from './components/AlertsGroup';
import { AppearanceRow } from './components/AppearanceRow';
import { IdentityCard } from './components/IdentityCard';
import { SignOutRow } from './components/SignOutRow';
import { useAppLinks } from './useAppLinks';

function AboutGroup() {
  const { openTerms, openPrivacyPolicy, openSupportEmail } = useAppLinks();
  return (
    <ListGroup title={accountStrings.aboutGroup}>
      <ListRow icon="document-text-outline" label={accountStrings.terms} onPress={openTerms} />
      <ListRow
        icon="shield-checkmark-outline"
        label={accountStrings.privacy}
        onPress={openPrivacyPolicy}
      />
      <ListRow icon="mail-outline" label={accountStrings.contact} onPress={openSupportEmail} />
    </ListGroup>
  );
}

function VersionFooter() {
  return (
    <View className="items-center pt-2">
      <BrandMark size={40} />
      <Text variant="caption" color="secondary" align="center">
        {accountStrings.privacyStatement}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {accountStrings.version(Constants.expoConfig?.version ?? '')}
      </Text>
    </View>
  );
}

export function AccountScreen() {
  const isSignedIn = useIsSignedIn();
  const user = useCurrentUserQuery().data;

  return (
    <Screen>
      <TabHeader title={accountStrings.title} />
      <ScrollContent>
        <IdentityCard />
        {user && <AlertsGroup user={user} />}
        <ListGroup title={accountStrings.generalGroup}>
          {isSignedIn && (
            <ListRow
              icon="heart-outline"
              label={favouriteStrings.title}
              onPress={() => router.navigate('/favourites')}
            />
          )}
          {isSignedIn && (
            <ListRow
              icon="ban-outline"
              label={safetyStrings.blockedTitle}
              onPress={() => router.navigate('/settings/blocked')}
            />
          )}
          <AppearanceRow />
        </ListGroup>
        <AboutGroup />
        {isSignedIn && (
          <ListGroup>
            <SignOutRow />
            <ListRow
              icon="trash-outline"
              label={accountStrings.deleteAccount}
              isDestructive
              onPress={() => router.navigate('/settings/delete-account')}
            />
          </ListGroup>
        )}
        <VersionFooter />
      </ScrollContent>
    </Screen>
  );
}
