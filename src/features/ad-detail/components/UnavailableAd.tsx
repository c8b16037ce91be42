import { useQueryClient } from '@tanstack/react-query';
import compact from 'lodash/compact';
import pick from 'lodash/pick';
import { useEffect } from 'react';

import { type Ad, adKeys } from '@/features/ads';
import { openSearchEditor } from '@/features/searches';
import { PERSONAL_KEY } from '@/features/session';
import { adDetailStrings } from '@/i18n/adDetail';
import { commonStrings } from '@/i18n/common';
import { goToMarketplace } from '@/lib/navigation';
import { EmptyState } from '@/ui';

/** The server derives no similar search from an unavailable ad, so the user completes this one. */
function openEditorForAd(ad: Ad): void {
  openSearchEditor({
    ...pick(ad, 'category', 'propertyType', 'rooms', 'makeId', 'modelId'),
    areaIds: ad.category === 'property' ? compact([ad.areaId]) : [],
  });
}

export function UnavailableAd({ cachedAd }: { cachedAd: Ad | undefined }) {
  const queryClient = useQueryClient();
  useEffect(() => {
    // The list that led here still shows the ad: Marketplace, favourites, results or alerts.
    void queryClient.invalidateQueries({ queryKey: adKeys.lists });
    void queryClient.invalidateQueries({ queryKey: PERSONAL_KEY });
  }, [queryClient]);

  return (
    <EmptyState
      illustration="unavailable"
      title={adDetailStrings.unavailableTitle}
      message={adDetailStrings.unavailableMessage}
      action={{ label: commonStrings.browseMarketplace, onPress: goToMarketplace }}
      secondaryAction={
        cachedAd && {
          label: adDetailStrings.createSearch,
          onPress: () => openEditorForAd(cachedAd),
        }
      }
    />
  );
}
