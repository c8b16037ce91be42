import { router } from 'expo-router';

import type { Schemas } from '@/api';
import { AdRow, AdRowSkeleton } from '@/features/ads';
import { openSearchEditor } from '@/features/searches';
import { useIsSignedIn } from '@/features/session';
import { inboxStrings, notificationSettingsStrings } from '@/i18n/alerts';
import { formatAge } from '@/i18n/format';
import { useMarkAsSeen } from '@/lib/useMarkAsSeen';
import { Badge, EmptyState, IconButton, PagedList, Screen, ScreenHeader, Text } from '@/ui';

import { AlertsSignInPrompt } from './components/AlertsSignInPrompt';
import { useInboxQuery, useMarkAlertsReadMutation } from './queries';

function AlertRow({ alert, isUnread }: { alert: Schemas['Alert']; isUnread: boolean }) {
  const age = formatAge(alert.createdAt);
  return (
    <AdRow
      ad={alert.ad}
      badgeLabel={isUnread ? `${inboxStrings.unread}، ${age}` : age}
      badge={
        <>
          {isUnread && <Badge tone="highlight" icon="sparkles" label={inboxStrings.unread} />}
          <Text variant="caption" color="muted">
            {age}
          </Text>
        </>
      }
    />
  );
}

function AlertList() {
  const inbox = useInboxQuery();
  const markRead = useMarkAlertsReadMutation();
  const unreadIds = inbox.items.filter((alert) => !alert.isRead).map((alert) => alert.id);
  const markedIds = useMarkAsSeen(inbox.query, unreadIds, () => {
    const [newestUnreadId] = unreadIds;
    if (newestUnreadId) markRead.mutate(newestUnreadId);
  });

  return (
    <PagedList
      pagedQuery={inbox}
      keyExtractor={(alert) => alert.id}
      extraData={markedIds}
      renderItem={({ item }) => <AlertRow alert={item} isUnread={markedIds.includes(item.id)} />}
      skeleton={<AdRowSkeleton />}
      emptyState={
        <EmptyState
          illustration="alerts"
          title={inboxStrings.emptyTitle}
          message={inboxStrings.emptyMessage}
          action={{ label: inboxStrings.addSearch, icon: 'add', onPress: () => openSearchEditor() }}
        />
      }
    />
  );
}

export function AlertInboxScreen() {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <ScreenHeader
        title={inboxStrings.title}
        actions={
          isSignedIn && (
            <IconButton
              icon="settings-outline"
              label={notificationSettingsStrings.title}
              onPress={() => router.navigate('/settings/notifications')}
            />
          )
        }
      />
      {isSignedIn ? <AlertList /> : <AlertsSignInPrompt />}
    </Screen>
  );
}
