import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/api';
import { type User, useUpdateUserMutation } from '@/features/session';
import { accountStrings } from '@/i18n/account';
import { getFieldErrorMessage } from '@/i18n/errors';
import { useToast } from '@/ui';

const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, accountStrings.nameRequired)
    .refine(
      // The server counts code points.
      (name) => [...name].length <= limits.maxDisplayNameLength,
      accountStrings.nameTooLong(limits.maxDisplayNameLength),
    ),
  kind: z.enum(['private', 'dealership']),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function useProfileForm(user: User) {
  const updateMutation = useUpdateUserMutation();
  const toast = useToast();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName ?? '', kind: user.kind ?? 'private' },
  });

  const saveProfile = form.handleSubmit(async (values) => {
    try {
      await updateMutation.mutateAsync(values);
    } catch (error) {
      const message = getFieldErrorMessage(error, 'displayName');
      if (message) form.setError('displayName', { message });
      else toast.showError(error);
    }
  });

  return { form, saveProfile: () => void saveProfile(), isSaved: updateMutation.isSuccess };
}
