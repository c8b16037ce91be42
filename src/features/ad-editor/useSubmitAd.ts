import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { type PriceGuidance, usePriceGuidanceQuery } from '@/features/ads';
import { useStoreChangedAd } from '@/features/my-ads';
import { adEditorStrings } from '@/i18n/adEditor';
import { getFieldErrorMessage } from '@/i18n/errors';
import { useToast } from '@/ui';

import type { AdDraft } from './AdDraft';
import type { AdFields } from './adForm';
import type { AdForm } from './useAdDraft';

export interface ImplausiblePrice {
  price: number;
  medianPrice: number;
}

function checkPrice(price: number, guidance?: PriceGuidance | null): ImplausiblePrice | null {
  if (!guidance) return null;
  const isPlausible = price >= guidance.minPlausiblePrice && price <= guidance.maxPlausiblePrice;
  return isPlausible ? null : { price, medianPrice: guidance.medianPrice };
}

/** Submits the draft once its price is plausible or confirmed and its uploads have ended. */
export function useSubmitAd(draft: AdDraft, form: AdForm, fields: AdFields) {
  const toast = useToast();
  const storeChangedAd = useStoreChangedAd();
  const guidanceQuery = usePriceGuidanceQuery(fields);
  const [implausiblePrice, setImplausiblePrice] = useState<ImplausiblePrice | null>(null);
  const [isCorrectingPrice, setIsCorrectingPrice] = useState(false);

  // A closing sheet dismisses the keyboard in an effect, so the focus must come after it.
  useEffect(() => {
    if (isCorrectingPrice) form.setFocus('price');
  }, [isCorrectingPrice, form]);

  async function findImplausiblePrice(): Promise<ImplausiblePrice | null> {
    const { price } = fields;
    if (!price || (draft.isPublished && price === draft.ad?.price)) return null;
    // A fast user can press Publish before the guidance arrives.
    const { data } = guidanceQuery.isSuccess
      ? guidanceQuery
      : await guidanceQuery.refetch({ cancelRefetch: false });
    return checkPrice(price, data);
  }

  const mutation = useMutation({
    async mutationFn({ isPriceConfirmed }: { isPriceConfirmed: boolean }) {
      const priceToConfirm = isPriceConfirmed ? null : await findImplausiblePrice();
      setImplausiblePrice(priceToConfirm);
      if (priceToConfirm) return null;
      if (await draft.media.waitForUploads()) return draft.submit();
      toast.showError(adEditorStrings.uploadFailedBeforeSave);
      return null;
    },
    onMutate() {
      Keyboard.dismiss();
      setIsCorrectingPrice(false);
    },
    onSuccess(ad) {
      if (ad) storeChangedAd(ad);
    },
    onError(error) {
      const message = getFieldErrorMessage(error, 'description');
      if (message) form.setError('description', { message }, { shouldFocus: true });
      toast.showError(message ?? error);
    },
  });

  return {
    guidance: guidanceQuery.data ?? null,
    implausiblePrice,
    submittedAd: mutation.data ?? null,
    isSubmitting: mutation.isPending,
    submitAd: () => mutation.mutate({ isPriceConfirmed: false }),
    confirmPrice: () => mutation.mutate({ isPriceConfirmed: true }),
    correctPrice() {
      setImplausiblePrice(null);
      setIsCorrectingPrice(true);
    },
  };
}
