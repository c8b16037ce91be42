import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import type { Ad } from '@/features/ads';
import { adEditorStrings } from '@/i18n/adEditor';
import { goBack } from '@/lib/navigation';
import { DiscardGuard, ScrollContent, useToast } from '@/ui';

import { toAdFields } from '../adForm';
import { getPublishBlocker } from '../publishBlocker';
import { hasUnsavedChanges } from '../unsavedChanges';
import { useAdDraft } from '../useAdDraft';
import { useSubmitAd } from '../useSubmitAd';
import { CategorySelector } from './CategorySelector';
import { DescriptionSection } from './DescriptionSection';
import { DetailsSection } from './DetailsSection';
import { FailedUploadsSheet } from './FailedUploadsSheet';
import { MediaSection } from './MediaSection';
import { PriceConfirmationSheet } from './PriceConfirmationSheet';
import { PriceSection } from './PriceSection';
import { PublishedSummary } from './PublishedSummary';
import { RestoredNotice } from './RestoredNotice';
import { SubmitFooter } from './SubmitFooter';

interface AdEditorProps {
  /** The draft's entry in the phone's storage. */
  entryName: string;
  ad: Ad | null;
  onStartOver?: () => void;
}

export function AdEditor({ entryName, ad, onStartOver }: AdEditorProps) {
  const toast = useToast();
  const isOnline = useIsOnline();
  const { draft, form, values, mediaItems } = useAdDraft(entryName, ad);
  const fields = toAdFields(values);
  const submission = useSubmitAd(draft, form, fields);
  const { submittedAd } = submission;
  const { isPublished } = draft;

  useEffect(() => {
    if (!submittedAd || !isPublished) return;
    toast.showSuccess(adEditorStrings.changesSaved);
    goBack();
  }, [submittedAd, isPublished, toast]);

  if (submittedAd && !isPublished) return <PublishedSummary ad={submittedAd} />;

  // The checked values must not change while submitting waits for an upload.
  const fieldPointerEvents = submission.isSubmitting ? 'none' : 'auto';
  const { category } = values;
  return (
    <FormProvider {...form}>
      <ScrollContent
        footer={
          <SubmitFooter
            label={isPublished ? adEditorStrings.saveChanges : adEditorStrings.publish}
            blocker={getPublishBlocker(values, mediaItems, isOnline)}
            mediaItems={mediaItems}
            isSubmitting={submission.isSubmitting}
            onSubmit={submission.submitAd}
          />
        }
      >
        {draft.isRestored && <RestoredNotice draft={draft} onStartOver={onStartOver} />}
        {!isPublished && (
          <View pointerEvents={fieldPointerEvents}>
            <CategorySelector />
          </View>
        )}
        <MediaSection list={draft.media} items={mediaItems} isPublished={isPublished} />
        <View pointerEvents={fieldPointerEvents} className="gap-4">
          <DetailsSection category={category} />
          <PriceSection
            category={category}
            price={fields.price ?? null}
            guidance={submission.guidance}
          />
          <DescriptionSection category={category} />
        </View>
      </ScrollContent>
      <PriceConfirmationSheet
        implausiblePrice={submission.implausiblePrice}
        onConfirm={submission.confirmPrice}
        onClose={submission.correctPrice}
      />
      <FailedUploadsSheet
        isOpen={submission.isReviewingFailedUploads}
        onClose={submission.closeFailedUploads}
        list={draft.media}
        items={mediaItems}
        onSkip={submission.skipFailedUploads}
      />
      {isPublished && ad && (
        <DiscardGuard
          hasUnsavedChanges={!submittedAd && hasUnsavedChanges(ad, values, mediaItems)}
        />
      )}
    </FormProvider>
  );
}
