import { useState } from 'react';

import { useCatalog } from '@/features/catalog';
import { mySearchesStrings } from '@/i18n/searches';
import { ConfirmSheet, MenuSheet, useToast } from '@/ui';

import type { SavedSearch } from '../criteria';
import { openSavedSearchEditor } from '../navigation';
import { useDeleteSearchMutation, useUpdateSearchMutation } from '../queries';
import { formatSummarySentence, summarizeSearch } from '../summary';

interface SearchMenuProps {
  search: SavedSearch;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Edit, alerts on or off, and delete with its confirmation. */
export function SearchMenu({ search, isOpen, onClose, onDeleted }: SearchMenuProps) {
  const toast = useToast();
  const summary = summarizeSearch(useCatalog(), search);
  const update = useUpdateSearchMutation(search.id);
  const deletion = useDeleteSearchMutation(search.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function toggleAlerts() {
    const alertsOn = !search.alertsOn;
    const message = alertsOn ? mySearchesStrings.alertsTurnedOn : mySearchesStrings.alertsTurnedOff;
    update.mutate(
      { alertsOn },
      { onSuccess: () => toast.showSuccess(message), onError: toast.showError },
    );
  }

  // Deletion unmounts this component, which would drop the callbacks of `mutate`.
  async function deleteSearch() {
    try {
      await deletion.mutateAsync();
      toast.showSuccess(mySearchesStrings.deleted);
      onDeleted?.();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={summary.title}
        actions={[
          {
            label: mySearchesStrings.edit,
            icon: 'create-outline',
            onPress: () => openSavedSearchEditor(search.id),
          },
          {
            label: search.alertsOn
              ? mySearchesStrings.turnAlertsOff
              : mySearchesStrings.turnAlertsOn,
            icon: search.alertsOn ? 'notifications-off-outline' : 'notifications-outline',
            onPress: toggleAlerts,
          },
          {
            label: mySearchesStrings.delete,
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        title={mySearchesStrings.deleteTitle}
        message={mySearchesStrings.deleteMessage(formatSummarySentence(summary))}
        confirmLabel={mySearchesStrings.deleteConfirm}
        onConfirm={deleteSearch}
        isLoading={deletion.isPending}
        isDestructive
      />
    </>
  );
}
