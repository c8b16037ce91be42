import { useEffect } from 'react';

import { type User, useCurrentUserQuery } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { commonStrings } from '@/i18n/common';
import { goBack } from '@/lib/navigation';
import {
  Button,
  Card,
  DiscardGuard,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  useToast,
} from '@/ui';

import { ProfileFields } from './components/ProfileFields';
import { useProfileForm } from './useProfileForm';

function ProfileForm({ user }: { user: User }) {
  const { form, saveProfile, isSaved } = useProfileForm(user);
  const { isDirty, isSubmitting } = form.formState;
  const toast = useToast();

  useEffect(() => {
    if (!isSaved) return;
    toast.showSuccess(accountStrings.profileSaved);
    goBack();
  }, [isSaved, toast]);

  return (
    <ScrollContent
      footer={
        <Button
          label={commonStrings.save}
          onPress={saveProfile}
          isLoading={isSubmitting}
          isDisabled={!isDirty}
        />
      }
    >
      <Card className="px-4 pt-4">
        <ProfileFields control={form.control} />
      </Card>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </ScrollContent>
  );
}

export function EditProfileScreen() {
  const userQuery = useCurrentUserQuery();
  return (
    <Screen>
      <ScreenHeader title={accountStrings.editProfile} />
      {userQuery.data ? (
        <ProfileForm user={userQuery.data} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={userQuery} skeleton={<Skeleton className="h-56 rounded-xl" />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
