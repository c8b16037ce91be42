import compact from 'lodash/compact';

import { commonStrings } from '@/i18n/common';
import { myAdsStrings } from '@/i18n/myAds';
import { ConfirmSheet, type MenuAction, MenuSheet } from '@/ui';

import { openAdStats } from '../navigation';
import type { OwnAd } from '../queries';
import type { OwnAdActions } from '../useOwnAdActions';

export interface OpenSheet {
  ad: OwnAd;
  /** Null closes the sheet. The ad is kept, so that the title stays during the closing animation. */
  name: 'menu' | 'delete' | null;
}

interface OwnAdSheetsProps {
  openSheet: OpenSheet;
  onChange: (openSheet: OpenSheet) => void;
  actions: OwnAdActions;
}

/** One pair of sheets serves the whole list, whose rows are recycled. */
export function OwnAdSheets({ openSheet: { ad, name }, onChange, actions }: OwnAdSheetsProps) {
  const closeSheet = () => onChange({ ad, name: null });
  const menuActions = compact<MenuAction>([
    ad.state !== 'draft' && {
      label: myAdsStrings.stats,
      icon: 'stats-chart-outline',
      onPress: () => openAdStats(ad.id),
    },
    {
      label: myAdsStrings.duplicate,
      icon: 'copy-outline',
      onPress: () => actions.duplicate.run(ad.id),
    },
    {
      label: commonStrings.delete,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onChange({ ad, name: 'delete' }),
    },
  ]);

  return (
    <>
      <MenuSheet
        isOpen={name === 'menu'}
        onClose={closeSheet}
        title={myAdsStrings.menuTitle(ad.referenceNumber)}
        actions={menuActions}
      />
      <ConfirmSheet
        isOpen={name === 'delete'}
        onClose={closeSheet}
        title={myAdsStrings.deleteTitle}
        message={myAdsStrings.deleteMessage}
        confirmLabel={myAdsStrings.deleteConfirm}
        onConfirm={() => actions.delete.run(ad.id).then(closeSheet)}
        isLoading={actions.delete.isRunningFor(ad.id)}
        isDestructive
      />
    </>
  );
}
