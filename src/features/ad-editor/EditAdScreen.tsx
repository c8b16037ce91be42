import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { isNotFoundError } from '@/api';
import { MissingAd } from '@/features/my-ads';
import { useCurrentUserQuery, useIsSignedIn } from '@/features/session';
import { adEditorStrings } from '@/i18n/adEditor';
import { useServices } from '@/services/ServicesContext';
import { QueryPlaceholder, Screen, ScreenHeader, ScrollContent } from '@/ui';

import { AdEditor } from './components/AdEditor';
import { EditorSignInPrompt, EditorSkeleton } from './components/EditorPlaceholders';
import { releaseNewAdEntry } from './draftStorage';
import { useFreshAd } from './useFreshAd';

function EditAdLoader({ adId }: { adId: string }) {
  const { drafts } = useServices().storage;
  const userId = useCurrentUserQuery().data?.id;
  const { ad, query } = useFreshAd(adId);
  useEffect(() => releaseNewAdEntry(drafts, adId), [drafts, adId]);

  const isAnotherUsersAd = ad && userId !== undefined && ad.advertiser.id !== userId;
  if (ad && !isAnotherUsersAd) return <AdEditor entryName={adId} ad={ad} />;
  return (
    <ScrollContent>
      {isAnotherUsersAd || isNotFoundError(query.error) ? (
        <MissingAd />
      ) : (
        <QueryPlaceholder query={query} skeleton={<EditorSkeleton />} />
      )}
    </ScrollContent>
  );
}

export function EditAdScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <ScreenHeader title={adEditorStrings.editTitle} />
      {useIsSignedIn() ? <EditAdLoader key={id} adId={id} /> : <EditorSignInPrompt />}
    </Screen>
  );
}
