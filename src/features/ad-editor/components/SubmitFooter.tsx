import { adEditorStrings } from '@/i18n/adEditor';
import { Button, Text } from '@/ui';

import { isInProgress, type MediaItem } from '../media/mediaItems';

interface SubmitFooterProps {
  label: string;
  blocker: string | null;
  mediaItems: MediaItem[];
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function SubmitFooter(props: SubmitFooterProps) {
  const { label, blocker, mediaItems, isSubmitting, onSubmit } = props;
  const isWaitingForUploads = isSubmitting && mediaItems.some(isInProgress);
  const message = isWaitingForUploads ? adEditorStrings.waitingForUpload : blocker;
  return (
    <>
      {message !== null && (
        <Text
          variant="caption"
          color="secondary"
          align="center"
          numberOfLines={2}
          aria-live="polite"
        >
          {message}
        </Text>
      )}
      <Button
        label={label}
        isDisabled={blocker !== null}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
