import type { Schemas } from '@/api';
import { catalogStrings } from '@/i18n/catalog';
import { commonStrings } from '@/i18n/common';
import { isolateText } from '@/i18n/format';
import { safetyStrings } from '@/i18n/safety';
import { goToMarketplace } from '@/lib/navigation';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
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
    <ListRow
      icon={advertiser.kind === 'dealership' ? 'storefront-outline' : 'person-outline'}
      label={isolateText(advertiser.displayName ?? '')}
      detail={catalogStrings.advertiserKinds[advertiser.kind ?? 'private']}
      trailing={
        <Button
          variant="tinted"
          isCompact
          label={safetyStrings.unblock}
          isLoading={unblockMutation.isPending}
          onPress={unblockAdvertiser}
        />
      }
    />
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
