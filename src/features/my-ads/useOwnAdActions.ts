import type { UseMutationResult } from '@tanstack/react-query';

import { myAdsStrings } from '@/i18n/myAds';
import { useToast } from '@/ui';

import { openAdEditor } from './navigation';
import {
  useAdCommandMutation,
  useConfirmAvailabilityMutation,
  useDeleteAdMutation,
} from './queries';

export interface OwnAdAction {
  /** Resolves, never rejects: a failure is shown in a toast. */
  run: (adId: string) => Promise<void>;
  isRunningFor: (adId: string) => boolean;
}

/** The requests that My Ads makes for one ad, each with its feedback. */
export function useOwnAdActions() {
  const toast = useToast();

  function createAction<Result>(
    mutation: UseMutationResult<Result, Error, string>,
    onSuccess: (result: Result) => void,
  ): OwnAdAction {
    const isRunningFor = (adId: string) => mutation.isPending && mutation.variables === adId;
    async function run(adId: string) {
      // A repeated `duplicate` request would create a second draft.
      if (!isRunningFor(adId)) await mutation.mutateAsync(adId).then(onSuccess, toast.showError);
    }
    return { run, isRunningFor };
  }
  const createSuccessHandler = (message: string) => () => toast.showSuccess(message);

  return {
    pause: createAction(useAdCommandMutation('pause'), createSuccessHandler(myAdsStrings.paused)),
    resume: createAction(
      useAdCommandMutation('resume'),
      createSuccessHandler(myAdsStrings.resumed),
    ),
    duplicate: createAction(useAdCommandMutation('duplicate'), (copy) => openAdEditor(copy.id)),
    delete: createAction(useDeleteAdMutation(), createSuccessHandler(myAdsStrings.deleted)),
    confirmAvailability: createAction(
      useConfirmAvailabilityMutation(),
      createSuccessHandler(myAdsStrings.availabilityConfirmed),
    ),
  };
}

export type OwnAdActions = ReturnType<typeof useOwnAdActions>;
