import { useEffect, useState } from 'react';

import { isNotFoundError } from '@/api';
import { useIsSignedIn } from '@/features/session';
import { adEditorStrings } from '@/i18n/adEditor';
import { useServices } from '@/services/ServicesContext';
import { Screen, ScreenHeader, ScrollContent, SkeletonGroup } from '@/ui';

import { AdEditor } from './components/AdEditor';
import { EditorSignInPrompt, EditorSkeleton } from './components/EditorPlaceholders';
import { NEW_AD_ENTRY, readDraft, removeDraft } from './draftStorage';
import { useFreshAd } from './useFreshAd';

interface EditorProps {
  onStartOver: () => void;
}

/** Continues the draft of a killed process, unless it has since been deleted or published. */
function InterruptedAdEditor({ adId, onStartOver }: EditorProps & { adId: string }) {
  const { drafts } = useServices().storage;
  const { ad, hasFetched, query } = useFreshAd(adId);
  const [decision, setDecision] = useState<'continue' | 'discard' | null>(null);

  // Without a response from the server, the copy on the phone is enough to continue.
  if (decision === null && (hasFetched || query.isPaused)) {
    const isObsolete = isNotFoundError(query.error) || (query.data?.state ?? 'draft') !== 'draft';
    setDecision(isObsolete ? 'discard' : 'continue');
  }
  useEffect(() => {
    if (decision !== 'discard') return;
    removeDraft(drafts, NEW_AD_ENTRY);
    onStartOver();
  }, [decision, drafts, onStartOver]);

  if (decision === 'continue') {
    return <AdEditor entryName={NEW_AD_ENTRY} ad={ad} onStartOver={onStartOver} />;
  }
  return (
    <ScrollContent>
      <SkeletonGroup>
        <EditorSkeleton />
      </SkeletonGroup>
    </ScrollContent>
  );
}

function NewAdEditor({ onStartOver }: EditorProps) {
  const { drafts } = useServices().storage;
  const [interruptedAdId] = useState(() => readDraft(drafts, NEW_AD_ENTRY)?.adId);
  return interruptedAdId ? (
    <InterruptedAdEditor adId={interruptedAdId} onStartOver={onStartOver} />
  ) : (
    <AdEditor entryName={NEW_AD_ENTRY} ad={null} onStartOver={onStartOver} />
  );
}

export function NewAdScreen() {
  const [editorKey, setEditorKey] = useState(0);
  return (
    <Screen>
      <ScreenHeader title={adEditorStrings.newTitle} />
      {useIsSignedIn() ? (
        <NewAdEditor key={editorKey} onStartOver={() => setEditorKey(editorKey + 1)} />
      ) : (
        <EditorSignInPrompt />
      )}
    </Screen>
  );
}
