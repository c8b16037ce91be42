import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { type PriceGuidance, usePriceGuidanceQuery } from '@/features/ads';
import { useStoreChangedAd } from '@/features/my-ads';
import { getFieldErrorMessage } from '@/i18n/errors';
import { useToast } from '@/ui';

import type { AdDraft } from './AdDraft';
import type { AdFields } from './adForm';
import { isFailed } from './media/mediaItems';
import type { AdForm } from './useAdDraft';

export interface ImplausiblePrice {
  price: number;
  medianPrice: number;
}

/** The checks that the user has chosen to override. */
interface Confirmations {
  isPriceConfirmed?: boolean;
  areFailedUploadsSkipped?: boolean;
}

function checkPrice(price: number, guidance?: PriceGuidance | null): ImplausiblePrice | null {
  if (!guidance) return null;
  const isPlausible = price >= guidance.minPlausiblePrice && price <= guidance.maxPlausiblePrice;
  return isPlausible ? null : { price, medianPrice: guidance.medianPrice };
}

/** Submits `draft` after its uploads end. An implausible price or a failed upload asks first. */
export function useSubmitAd(draft: AdDraft, form: AdForm, fields: AdFields) {
  const toast = useToast();
  const storeChangedAd = useStoreChangedAd();
  const guidanceQuery = usePriceGuidanceQuery(fields);
  const [implausiblePrice, setImplausiblePrice] = useState<ImplausiblePrice | null>(null);
  const [isReviewingFailedUploads, setIsReviewingFailedUploads] = useState(false);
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
    async mutationFn({ isPriceConfirmed, areFailedUploadsSkipped }: Confirmations) {
      const priceToConfirm = isPriceConfirmed ? null : await findImplausiblePrice();
      setImplausiblePrice(priceToConfirm);
      if (priceToConfirm) return null;

      await draft.media.waitForUploads();
      // Leaving the editor cancels a submission that has not been sent.
      if (draft.isClosed) return null;
      const hasFailedUploads = !areFailedUploadsSkipped && draft.media.getItems().some(isFailed);
      setIsReviewingFailedUploads(hasFailedUploads);
      return hasFailedUploads ? null : draft.submit();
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
    submitAd: () => mutation.mutate({}),
    confirmPrice: () => mutation.mutate({ isPriceConfirmed: true }),
    isReviewingFailedUploads,
    // The price is checked before the uploads, so it has passed by now.
    skipFailedUploads: () =>
      mutation.mutate({ isPriceConfirmed: true, areFailedUploadsSkipped: true }),
    closeFailedUploads: () => setIsReviewingFailedUploads(false),
    correctPrice() {
      setImplausiblePrice(null);
      setIsCorrectingPrice(true);
    },
  };
}
