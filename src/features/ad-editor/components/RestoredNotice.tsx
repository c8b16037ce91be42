import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { adEditorStrings } from '@/i18n/adEditor';
import { ConfirmSheet, Notice, useToast } from '@/ui';

import type { AdDraft } from '../AdDraft';

interface RestoredNoticeProps {
  draft: AdDraft;
  /** Called after the draft is deleted. Without it, the notice offers no deletion. */
  onStartOver?: () => void;
}

export function RestoredNotice({ draft, onStartOver }: RestoredNoticeProps) {
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => draft.deleteDraft(),
    onSuccess: onStartOver,
    onError: toast.showError,
  });

  return (
    <>
      <Notice
        icon="time-outline"
        message={adEditorStrings.restoredMessage}
        action={
          onStartOver && { label: adEditorStrings.startOver, onPress: () => setIsConfirming(true) }
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={adEditorStrings.startOverTitle}
        message={adEditorStrings.startOverMessage}
        confirmLabel={adEditorStrings.startOverConfirm}
        onConfirm={() => deletion.mutate()}
        isLoading={deletion.isPending}
        isDestructive
      />
    </>
  );
}
