import { View } from 'react-native';

import { ProfileFields, useAppLinks, useProfileForm } from '@/features/account';
import type { User } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { signInStrings } from '@/i18n/signIn';
import { Button, Text } from '@/ui';

import { SignInLayout } from './SignInLayout';

export function ProfileStep({ user }: { user: User }) {
  const { form, saveProfile } = useProfileForm(user);
  const { openTerms, openPrivacyPolicy } = useAppLinks();

  return (
    <SignInLayout title={signInStrings.profileTitle} subtitle={signInStrings.profileSubtitle}>
      <ProfileFields control={form.control} />
      <Text variant="caption" color="secondary" align="center">
        {signInStrings.termsNotice}
      </Text>
      <Button
        label={signInStrings.finish}
        onPress={saveProfile}
        isLoading={form.formState.isSubmitting}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button variant="plain" isCompact label={accountStrings.terms} onPress={openTerms} />
        <Button
          variant="plain"
          isCompact
          label={accountStrings.privacy}
          onPress={openPrivacyPolicy}
        />
      </View>
    </SignInLayout>
  );
}
