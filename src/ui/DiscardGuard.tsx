import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { commonStrings } from '@/i18n/common';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the back button or gesture removes a screen that has unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={commonStrings.discardTitle}
      message={commonStrings.discardMessage}
      confirmLabel={commonStrings.discardConfirm}
      cancelLabel={commonStrings.discardCancel}
      onConfirm={discardChanges}
      isDestructive
    />
  );
}
