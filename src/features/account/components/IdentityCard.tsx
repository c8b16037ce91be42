import { router } from 'expo-router';
import { View } from 'react-native';

import { useCurrentUserQuery, useIsSignedIn, type User } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { commonStrings } from '@/i18n/common';
import { isolateText } from '@/i18n/format';
import { formatPhone } from '@/lib/phone';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Icon,
  Illustration,
  PressableCard,
  QueryPlaceholder,
  Skeleton,
  Text,
} from '@/ui';

function GuestCard() {
  return (
    <Card className="items-center p-5">
      <Illustration name="account" width={140} />
      <Text role="heading" variant="title" align="center" className="mt-1">
        {accountStrings.guestTitle}
      </Text>
      <Text variant="detail" color="secondary" align="center">
        {accountStrings.guestMessage}
      </Text>
      <Button
        label={commonStrings.signIn}
        onPress={() => router.navigate('/sign-in')}
        className="mt-4 self-stretch"
      />
    </Card>
  );
}

function UserCard({ user: { displayName, kind, phone } }: { user: User }) {
  return (
    <PressableCard
      accessibilityHint={accountStrings.editProfile}
      onPress={() => router.navigate(displayName === null ? '/sign-in' : '/settings/profile')}
      className="flex-row items-center gap-3.5 p-4"
    >
      <Avatar icon={kind === 'dealership' ? 'storefront' : 'person'} size={64} />
      <View className="flex-1 items-start">
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {isolateText(displayName ?? accountStrings.completeProfile)}
        </Text>
        <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.5}>
          {formatPhone(phone)}
        </Text>
        {kind && <Badge label={accountStrings.kinds[kind]} tone="accent" className="mt-1" />}
      </View>
      <Icon name="create-outline" size={22} color="muted" />
    </PressableCard>
  );
}

/** Has the geometry of UserCard and of the alerts group, which also needs the profile. */
function ProfileSkeleton() {
  return (
    <>
      <Skeleton className="h-[113px] rounded-xl" />
      <Skeleton className="mx-1 mb-3 mt-5 h-3.5 w-16 rounded-sm" />
      <Skeleton className="h-[120px] rounded-xl" />
    </>
  );
}

export function IdentityCard() {
  const isSignedIn = useIsSignedIn();
  const userQuery = useCurrentUserQuery();
  if (!isSignedIn) return <GuestCard />;
  if (userQuery.data) return <UserCard user={userQuery.data} />;
  return <QueryPlaceholder query={userQuery} skeleton={<ProfileSkeleton />} />;
}
