import { useState } from 'react';

import { useSession } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { ConfirmSheet, ListRow, useToast } from '@/ui';

import { useSignOutMutation } from '../queries';

export function SignOutRow() {
  const [isOpen, setIsOpen] = useState(false);
  const { endSession } = useSession();
  const signOutMutation = useSignOutMutation();
  const toast = useToast();

  return (
    <>
      <ListRow
        icon="log-out-outline"
        label={accountStrings.signOut}
        isDestructive
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={accountStrings.signOutTitle}
        message={accountStrings.signOutMessage}
        confirmLabel={accountStrings.signOutConfirm}
        isDestructive
        isLoading={signOutMutation.isPending}
        onConfirm={() => signOutMutation.mutateAsync().then(endSession, toast.showError)}
      />
    </>
  );
}
