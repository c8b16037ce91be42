import { useState } from 'react';

import { limits, type Schemas } from '@/api';
import { safetyStrings } from '@/i18n/safety';
import { Button, ChipGroup, Field, Sheet, type SheetProps, TextField, useToast } from '@/ui';

import { useReportMutation } from '../queries';

type Reason = Schemas['NewReport']['reason'];

const ADVERTISER_REASONS: Reason[] = ['fraud', 'wrong_information', 'offensive', 'other'];
const AD_REASONS: Reason[] = ['unavailable', 'duplicate', ...ADVERTISER_REASONS];

interface ReportSheetProps extends Omit<SheetProps, 'title'> {
  target: { adId: string } | { advertiserId: string };
}

function ReportForm({ target, onClose }: Omit<ReportSheetProps, 'isOpen'>) {
  const [reason, setReason] = useState<Reason | null>(null);
  const [note, setNote] = useState('');
  const report = useReportMutation();
  const toast = useToast();
  const reasons = 'adId' in target ? AD_REASONS : ADVERTISER_REASONS;

  function handleReported() {
    onClose();
    toast.showSuccess(safetyStrings.reportSent);
  }

  return (
    <>
      <Field label={safetyStrings.reason} className="-mb-4">
        <ChipGroup
          label={safetyStrings.reason}
          options={reasons.map((value) => ({ value, label: safetyStrings.reasons[value] }))}
          value={reason}
          onChange={setReason}
        />
      </Field>
      <TextField
        label={safetyStrings.note}
        note={safetyStrings.optional}
        hint={safetyStrings.reportIsPrivate}
        value={note}
        onChangeText={setNote}
        maxLength={limits.maxReportNoteLength}
      />
      <Button
        label={safetyStrings.sendReport}
        isDisabled={reason === null}
        isLoading={report.isPending}
        onPress={() =>
          reason &&
          report.mutateAsync({ ...target, reason, note }).then(handleReported, toast.showError)
        }
      />
    </>
  );
}

export function ReportSheet({ isOpen, ...props }: ReportSheetProps) {
  const title = 'adId' in props.target ? safetyStrings.reportAd : safetyStrings.reportAdvertiser;
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title}>
      <ReportForm {...props} />
    </Sheet>
  );
}
