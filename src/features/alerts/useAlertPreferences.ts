import { type User, useUpdateUserMutation } from '@/features/session';
import { useToast } from '@/ui';

type AlertPreferences = Pick<User, 'alertsEnabled' | 'quietHoursStart' | 'quietHoursEnd'>;

/** A change shows at once, and reverts with a message when its request fails. */
export function useAlertPreferences(user: User) {
  const toast = useToast();
  const update = useUpdateUserMutation();
  const preferences: AlertPreferences = { ...user, ...(update.isPending && update.variables) };
  const changePreferences = (changes: Partial<AlertPreferences>) =>
    update.mutate(changes, { onError: toast.showError });
  return { preferences, changePreferences };
}
