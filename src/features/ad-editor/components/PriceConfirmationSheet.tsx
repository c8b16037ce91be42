import { useState } from 'react';

import { adEditorStrings } from '@/i18n/adEditor';
import { Button, Sheet, Text } from '@/ui';

import type { ImplausiblePrice } from '../useSubmitAd';

interface PriceConfirmationSheetProps {
  /** The sheet is open while this is set. */
  implausiblePrice: ImplausiblePrice | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** Correcting is the main action, since alerts sent for a mistyped price cannot be recalled. */
export function PriceConfirmationSheet(props: PriceConfirmationSheetProps) {
  const { implausiblePrice, onConfirm, onClose } = props;
  // The text stays during the closing animation.
  const [shownPrice, setShownPrice] = useState(implausiblePrice);
  if (implausiblePrice && implausiblePrice !== shownPrice) setShownPrice(implausiblePrice);
  if (!shownPrice) return null;

  const { price, medianPrice } = shownPrice;
  return (
    <Sheet
      isOpen={implausiblePrice !== null}
      onClose={onClose}
      title={price < medianPrice ? adEditorStrings.lowPriceTitle : adEditorStrings.highPriceTitle}
    >
      <Text color="secondary" className="mb-2">
        {adEditorStrings.implausiblePrice(price, medianPrice)}
      </Text>
      <Button label={adEditorStrings.correctPrice} onPress={onClose} />
      <Button label={adEditorStrings.confirmPrice} variant="secondary" onPress={onConfirm} />
    </Sheet>
  );
}
