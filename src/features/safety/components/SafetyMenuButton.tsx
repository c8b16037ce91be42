import { type ComponentProps, useState } from 'react';

import type { Schemas } from '@/api';
import { useCurrentUserQuery, useSignInGate } from '@/features/session';
import { safetyStrings } from '@/i18n/safety';
import { goBack } from '@/lib/navigation';
import { ConfirmSheet, IconButton, type MenuAction, MenuSheet, useToast } from '@/ui';

import { useSetBlockedMutation } from '../queries';
import { ReportSheet } from './ReportSheet';

type SheetName = 'menu' | 'reportAd' | 'reportAdvertiser' | 'block';

interface SafetyMenuButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  adId?: string;
  advertiser: Schemas['Advertiser'];
}

/** Reports an ad or its advertiser, or blocks the advertiser. The advertiser does not see it. */
export function SafetyMenuButton({ adId, advertiser, variant }: SafetyMenuButtonProps) {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const runSignedIn = useSignInGate();
  const blockMutation = useSetBlockedMutation();
  const toast = useToast();
  const isOwnAccount = useCurrentUserQuery().data?.id === advertiser.id;
  if (isOwnAccount) return null;

  const getSheetProps = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const createAction = (
    name: Exclude<SheetName, 'menu'>,
    icon: MenuAction['icon'],
  ): MenuAction => ({
    label: safetyStrings[name],
    icon,
    isDestructive: name === 'block',
    onPress: () => runSignedIn(() => setOpenSheet(name)),
  });

  function handleBlocked() {
    setOpenSheet(null);
    toast.showSuccess(safetyStrings.blocked);
    goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={safetyStrings.menu}
        variant={variant}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={safetyStrings.menu}
        actions={[
          ...(adId ? [createAction('reportAd', 'flag-outline')] : []),
          createAction('reportAdvertiser', 'person-outline'),
          createAction('block', 'ban-outline'),
        ]}
      />
      {adId && <ReportSheet {...getSheetProps('reportAd')} target={{ adId }} />}
      <ReportSheet
        {...getSheetProps('reportAdvertiser')}
        target={{ advertiserId: advertiser.id }}
      />
      <ConfirmSheet
        {...getSheetProps('block')}
        title={safetyStrings.blockTitle(advertiser.displayName ?? '')}
        message={safetyStrings.blockMessage}
        confirmLabel={safetyStrings.blockConfirm}
        isDestructive
        isLoading={blockMutation.isPending}
        onConfirm={() =>
          // This callback does not run after unmounting, when `goBack` would close another screen.
          blockMutation.mutate(
            { advertiserId: advertiser.id, isBlocked: true },
            { onSuccess: handleBlocked },
          )
        }
      />
    </>
  );
}
