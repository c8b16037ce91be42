import { useState } from 'react';

import { limits, type Schemas } from '@/api';
import { safetyStrings } from '@/i18n/safety';
import { Button, ChipGroup, Field, Sheet, type SheetProps, TextField } from '@/ui';

import { useReportMutation } from '../queries';

type Reason = Schemas['NewReport']['reason'];

const ADVERTISER_REASONS: Reason[] = ['fraud', 'wrong_information', 'offensive', 'other'];
const AD_REASONS: Reason[] = ['unavailable', 'duplicate', ...ADVERTISER_REASONS];

interface ReportSheetProps extends Omit<SheetProps, 'title'> {
  target: { adId: string } | { advertiserId: string };
}

/** The state lies outside the sheet's content, so dismissing the sheet keeps the typed note. */
export function ReportSheet({ target, ...sheet }: ReportSheetProps) {
  const [reason, setReason] = useState<Reason | null>(null);
  const [note, setNote] = useState('');
  const reportMutation = useReportMutation();
  const isAdReport = 'adId' in target;
  const reasons = isAdReport ? AD_REASONS : ADVERTISER_REASONS;

  function handleReported() {
    sheet.onClose();
    setReason(null);
    setNote('');
  }

  return (
    <Sheet {...sheet} title={isAdReport ? safetyStrings.reportAd : safetyStrings.reportAdvertiser}>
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
        isLoading={reportMutation.isPending}
        onPress={() =>
          reason &&
          reportMutation.mutate({ ...target, reason, note }, { onSuccess: handleReported })
        }
      />
    </Sheet>
  );
}
