import { adEditorStrings } from '@/i18n/adEditor';
import { validationStrings } from '@/i18n/validation';

import { adFormSchema, type AdFormValues, getFieldLabels } from './adForm';
import { isInProgress, isReady, type MediaItem } from './media/mediaItems';

/** Says why the ad cannot be published yet. Returns null when it can. */
export function getPublishBlocker(
  values: AdFormValues,
  mediaItems: MediaItem[],
  isOnline: boolean,
): string | null {
  if (!isOnline) return adEditorStrings.publishOffline;

  const labels: Record<string, string> = getFieldLabels(values.category);
  const issues = (adFormSchema.safeParse(values).error?.issues ?? []).map(({ path, message }) => ({
    label: labels[String(path[0])] ?? '',
    message,
  }));
  const missingLabels = issues
    .filter(({ message }) => message === validationStrings.required)
    .map(({ label }) => label);
  const hasReadyItem = mediaItems.some(isReady);
  if (!hasReadyItem && !mediaItems.some(isInProgress)) {
    missingLabels.unshift(adEditorStrings.missingMedia);
  }

  if (missingLabels.length > 0) return adEditorStrings.missingParts(missingLabels);
  if (issues[0]) return adEditorStrings.invalidField(issues[0].label, issues[0].message);
  return hasReadyItem ? null : adEditorStrings.waitingForUpload;
}
