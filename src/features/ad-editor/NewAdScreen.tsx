import { useState } from 'react';

import { useIsSignedIn } from '@/features/session';
import { adEditorStrings } from '@/i18n/adEditor';
import { useServices } from '@/services/ServicesContext';
import { Screen, ScreenHeader, ScrollContent, SkeletonGroup } from '@/ui';

import { AdEditor } from './components/AdEditor';
import { EditorSignInPrompt, EditorSkeleton } from './components/EditorPlaceholders';
import { NEW_AD_ENTRY, readDraft, removeDraft } from './draftStorage';
import { useInitialAd } from './useInitialAd';

/** Continues the draft that a kill interrupted, unless it has since been deleted or published. */
function NewAdLoader({ onStartOver }: { onStartOver: () => void }) {
  const { drafts } = useServices().storage;
  const [storedAdId, setStoredAdId] = useState(() => readDraft(drafts, NEW_AD_ENTRY)?.adId ?? null);
  const { initialAd } = useInitialAd(storedAdId);

  if (!initialAd) {
    return (
      <ScrollContent>
        <SkeletonGroup>
          <EditorSkeleton />
        </SkeletonGroup>
      </ScrollContent>
    );
  }

  const { ad, isMissing } = initialAd;
  if (storedAdId !== null && (isMissing || (ad !== null && ad.state !== 'draft'))) {
    removeDraft(drafts, NEW_AD_ENTRY);
    setStoredAdId(null);
    return null;
  }
  return (
    <AdEditor entryName={NEW_AD_ENTRY} ad={storedAdId ? ad : null} onStartOver={onStartOver} />
  );
}

export function NewAdScreen() {
  const [editorKey, setEditorKey] = useState(0);
  return (
    <Screen>
      <ScreenHeader title={adEditorStrings.newTitle} />
      {useIsSignedIn() ? (
        <NewAdLoader key={editorKey} onStartOver={() => setEditorKey(editorKey + 1)} />
      ) : (
        <EditorSignInPrompt />
      )}
    </Screen>
  );
}
