import { useLocalSearchParams } from 'expo-router';

import { AdvertiserIdentity, useAdListQuery } from '@/features/ads';
import { SafetyMenuButton } from '@/features/safety';
import { commonStrings } from '@/i18n/common';
import { advertiserStrings } from '@/i18n/marketplace';
import { goToMarketplace } from '@/lib/navigation';
import { Card, EmptyState, Screen, ScreenHeader } from '@/ui';

import { AdCardList } from './components/AdCardList';

export function AdvertiserScreen() {
  const { id: advertiserId } = useLocalSearchParams<{ id: string }>();
  const pagedQuery = useAdListQuery({ advertiserId });
  const advertiser = pagedQuery.items[0]?.advertiser;

  return (
    <Screen>
      <ScreenHeader
        title={advertiserStrings.title}
        actions={advertiser && <SafetyMenuButton advertiser={advertiser} />}
      />
      <AdCardList
        pagedQuery={pagedQuery}
        header={
          advertiser && (
            <Card className="mb-3.5 flex-row p-4">
              <AdvertiserIdentity advertiser={advertiser} />
            </Card>
          )
        }
        emptyState={
          <EmptyState
            illustration="unavailable"
            title={advertiserStrings.emptyTitle}
            message={advertiserStrings.emptyMessage}
            action={{ label: commonStrings.browseMarketplace, onPress: goToMarketplace }}
          />
        }
      />
    </Screen>
  );
}
