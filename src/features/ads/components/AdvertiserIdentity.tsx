import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { catalogStrings } from '@/i18n/catalog';
import { isolateText } from '@/i18n/format';
import { Avatar, Text } from '@/ui';

import type { Ad } from '../types';

export function AdvertiserIdentity({
  advertiser,
  children,
}: PropsWithChildren<Pick<Ad, 'advertiser'>>) {
  const { displayName, kind } = advertiser;
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Avatar icon={kind === 'dealership' ? 'storefront' : 'person'} />
      <View className="flex-1">
        {displayName !== null && <Text variant="bodyStrong">{isolateText(displayName)}</Text>}
        <Text variant="detail" color="muted">
          {catalogStrings.advertiserKinds[kind ?? 'private']}
        </Text>
        {children}
      </View>
    </View>
  );
}
