import { View } from 'react-native';

import type { Schemas } from '@/api';
import { AdvertiserIdentity } from '@/features/ads';
import { commonStrings } from '@/i18n/common';
import { safetyStrings } from '@/i18n/safety';
import { goToMarketplace } from '@/lib/navigation';
import {
  Button,
  EmptyState,
  ListGroup,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  useToast,
} from '@/ui';

import { useBlockedAdvertisersQuery, useSetBlockedMutation } from './queries';

function BlockedAdvertiserRow({ advertiser }: { advertiser: Schemas['Advertiser'] }) {
  const unblockMutation = useSetBlockedMutation();
  const toast = useToast();

  function unblockAdvertiser() {
    unblockMutation.mutate(
      { advertiserId: advertiser.id, isBlocked: false },
      { onSuccess: () => toast.showSuccess(safetyStrings.unblocked) },
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 p-4">
      <View className="grow basis-48 flex-row">
        <AdvertiserIdentity advertiser={advertiser} />
      </View>
      <Button
        variant="tinted"
        isCompact
        label={safetyStrings.unblock}
        isLoading={unblockMutation.isPending}
        onPress={unblockAdvertiser}
      />
    </View>
  );
}

function BlockedAdvertiserList() {
  const query = useBlockedAdvertisersQuery();
  if (!query.data) {
    return <QueryPlaceholder query={query} skeleton={<Skeleton className="h-32 rounded-xl" />} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        illustration="account"
        title={safetyStrings.noBlocksTitle}
        message={safetyStrings.noBlocksMessage}
        action={{ label: commonStrings.browseMarketplace, onPress: goToMarketplace }}
      />
    );
  }
  return (
    <ListGroup>
      {query.data.map((advertiser) => (
        <BlockedAdvertiserRow key={advertiser.id} advertiser={advertiser} />
      ))}
    </ListGroup>
  );
}

export function BlockedAdvertisersScreen() {
  return (
    <Screen>
      <ScreenHeader title={safetyStrings.blockedTitle} />
      <ScrollContent>
        <BlockedAdvertiserList />
      </ScrollContent>
    </Screen>
  );
}
