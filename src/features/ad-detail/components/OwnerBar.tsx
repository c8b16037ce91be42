import { router } from 'expo-router';
import { View } from 'react-native';

import { type Ad, getAdPath } from '@/features/ads';
import { adDetailStrings } from '@/i18n/adDetail';
import { commonStrings } from '@/i18n/common';
import { ActionBar, Button, Notice } from '@/ui';

export function OwnerBar({ ad: { id, state } }: { ad: Ad }) {
  return (
    <ActionBar>
      {(state === 'draft' || state === 'paused') && (
        <Notice tone="warning" icon="eye-off" message={adDetailStrings.ownerNotices[state]} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={commonStrings.edit}
          icon="create-outline"
          onPress={() => router.navigate(`${getAdPath(id)}/edit`)}
          className="grow"
        />
        <Button
          label={adDetailStrings.stats}
          icon="stats-chart"
          variant="tinted"
          onPress={() => router.navigate(`${getAdPath(id)}/stats`)}
          className="grow"
        />
      </View>
    </ActionBar>
  );
}
