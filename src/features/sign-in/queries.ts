import { useMutation } from '@tanstack/react-query';

import { apiClient, hasErrorCode, type Schemas } from '@/api';
import { useSession } from '@/features/session';

async function requestCode(phone: string): Promise<Schemas['CodeSent']> {
  try {
    return (await apiClient.post<Schemas['CodeSent']>('/auth/code', { phone })).data;
  } catch (error) {
    // The earlier code is still valid, as after restarting the app, so the user can enter it.
    if (hasErrorCode(error, 'code_recently_sent')) {
      return { resendAfterSec: error.retryAfterSec ?? 0 };
    }
    throw error;
  }
}

export function useRequestCodeMutation() {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCodeMutation() {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (body: Schemas['CodeVerification']) =>
      (await apiClient.post<Schemas['SignInResult']>('/auth/verify', body)).data,
    onSuccess: ({ token, user }) => startSession(token, user),
  });
}
