import { myAdsStrings } from '@/i18n/myAds';
import { EmptyState } from '@/ui';

import { goToMyAds } from '../navigation';

/** For an owner's screen whose ad is deleted or belongs to another account. */
export function MissingAd() {
  return (
    <EmptyState
      illustration="unavailable"
      title={myAdsStrings.missingTitle}
      message={myAdsStrings.missingMessage}
      action={{ label: myAdsStrings.goToMyAds, onPress: goToMyAds }}
    />
  );
}
