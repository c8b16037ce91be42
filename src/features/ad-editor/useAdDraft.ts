import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { type Ad, adKeys } from '@/features/ads';
import { useRefreshAdLists } from '@/features/my-ads';
import { adEditorStrings } from '@/i18n/adEditor';
import { useServices } from '@/services/ServicesContext';
import { useToast } from '@/ui';

import { AdDraft } from './AdDraft';
import { adFormSchema, type AdFormValues } from './adForm';

/** Binds a form to an AdDraft for as long as the editor is mounted. */
export function useAdDraft(entryName: string, ad: Ad | null) {
  const services = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();
  const refreshAdLists = useRefreshAdLists();
  const [draft] = useState(() => new AdDraft(services, entryName, ad));
  const form = useForm({
    defaultValues: draft.initialValues,
    resolver: zodResolver(adFormSchema),
    mode: 'onTouched',
  });
  // Every field has a default value, so none is missing as useWatch's type allows.
  const values = useWatch({ control: form.control }) as AdFormValues;
  const mediaItems = useSyncExternalStore(draft.media.subscribe, draft.media.getItems);

  useEffect(() => draft.setValues(values), [draft, values]);

  const closeDraft = useEffectEvent(async () => {
    // When the request fails, the copy on the phone still has all the input.
    const isSavedToServer = await draft.close().catch(() => false);
    if (isSavedToServer) toast.showSuccess(adEditorStrings.draftSaved);
    else if (draft.hasLocalCopy()) toast.showSuccess(adEditorStrings.draftKeptOnPhone);
    // Added and removed items reach the server without a submission.
    if (ad) void queryClient.invalidateQueries({ queryKey: adKeys.detail(ad.id) });
    await refreshAdLists();
  });
  useEffect(() => {
    draft.open();
    return () => void closeDraft();
  }, [draft]);

  return { draft, form, values, mediaItems };
}

export type AdForm = ReturnType<typeof useAdDraft>['form'];
