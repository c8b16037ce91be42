import { View } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { myAdsStrings } from '@/i18n/myAds';
import { Button, IconButton, Text } from '@/ui';

import { openAdEditor } from '../navigation';
import type { OwnAd } from '../queries';
import type { OwnAdAction, OwnAdActions } from '../useOwnAdActions';
import type { OpenSheet } from './OwnAdSheets';

export interface OwnAdControlsProps {
  ad: OwnAd;
  actions: OwnAdActions;
  onOpenSheet: (openSheet: OpenSheet) => void;
}

const ROW_BUTTON = { isCompact: true, className: 'flex-1' };

function bindAction(action: OwnAdAction, ad: OwnAd) {
  return { ...ROW_BUTTON, isLoading: action.isRunningFor(ad.id), onPress: () => action.run(ad.id) };
}

export function AvailabilityQuestion({ ad, actions }: OwnAdControlsProps) {
  return (
    <View className="rounded-lg bg-warning-tint p-3">
      <Text variant="label" color="warning">
        {myAdsStrings.availabilityQuestion}
      </Text>
      <Text variant="caption" color="warning">
        {myAdsStrings.availabilityDetail}
      </Text>
      <View className="mt-2 flex-row gap-2">
        <Button
          label={myAdsStrings.stillAvailable}
          {...bindAction(actions.confirmAvailability, ad)}
        />
        <Button
          label={myAdsStrings.noLongerAvailable}
          variant="secondary"
          {...bindAction(actions.pause, ad)}
        />
      </View>
    </View>
  );
}

export function OwnAdButtons({ ad, actions, onOpenSheet }: OwnAdControlsProps) {
  if (ad.state === 'removed') {
    return (
      <Button
        label={commonStrings.delete}
        icon="trash-outline"
        variant="secondary"
        isCompact
        onPress={() => onOpenSheet({ ad, name: 'delete' })}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-2">
      <Button
        label={ad.state === 'draft' ? myAdsStrings.continueDraft : commonStrings.edit}
        icon="create-outline"
        variant="tinted"
        onPress={() => openAdEditor(ad.id)}
        {...ROW_BUTTON}
      />
      {ad.state === 'active' && (
        <Button
          label={myAdsStrings.pause}
          icon="pause"
          variant="secondary"
          {...bindAction(actions.pause, ad)}
        />
      )}
      {ad.state === 'paused' && (
        <Button label={myAdsStrings.resume} {...bindAction(actions.resume, ad)} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        variant="card"
        label={myAdsStrings.moreActions}
        onPress={() => onOpenSheet({ ad, name: 'menu' })}
      />
    </View>
  );
}
