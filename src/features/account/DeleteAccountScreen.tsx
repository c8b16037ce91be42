import { useState } from 'react';

import { useSession } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { goToMarketplace } from '@/lib/navigation';
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  TextField,
  useToast,
} from '@/ui';

import { useDeleteAccountMutation } from './queries';

const NON_ARABIC_LETTERS = /[^\u0621-\u063a\u0641-\u064a]/g;

export function DeleteAccountScreen() {
  const [typedWord, setTypedWord] = useState('');
  const { endSession } = useSession();
  const deleteMutation = useDeleteAccountMutation();
  const toast = useToast();
  // Keyboards add a space after a word, and some users copy the quotation marks.
  const isConfirmed = typedWord.replace(NON_ARABIC_LETTERS, '') === accountStrings.confirmationWord;

  function handleDeleted() {
    goToMarketplace();
    endSession();
    toast.showSuccess(accountStrings.accountDeleted);
  }

  return (
    <Screen>
      <ScreenHeader title={accountStrings.deleteAccount} />
      <ScrollContent
        footer={
          <Button
            variant="danger"
            label={accountStrings.deleteConfirm}
            isDisabled={!isConfirmed}
            isLoading={deleteMutation.isPending}
            onPress={() => deleteMutation.mutateAsync().then(handleDeleted, toast.showError)}
          />
        }
      >
        <Notice
          tone="danger"
          icon="warning"
          title={accountStrings.deleteWarningTitle}
          message={accountStrings.deleteWarning}
        />
        <ListGroup title={accountStrings.deletedItemsTitle}>
          <ListRow icon="megaphone-outline" label={accountStrings.deletedAds} />
          <ListRow icon="search-outline" label={accountStrings.deletedSearches} />
          <ListRow icon="heart-outline" label={accountStrings.deletedFavourites} />
          <ListRow icon="person-outline" label={accountStrings.deletedProfile} />
        </ListGroup>
        <Card className="px-4 pt-4">
          <TextField
            label={accountStrings.confirmationLabel}
            value={typedWord}
            onChangeText={setTypedWord}
            autoCorrect={false}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
