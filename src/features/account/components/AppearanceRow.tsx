import { useState } from 'react';

import { accountStrings } from '@/i18n/account';
import { type Appearance, APPEARANCES, useTheme } from '@/theme';
import { ChipGroup, type IconName, ListRow, Sheet } from '@/ui';

const ICONS: Record<Appearance, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

const OPTIONS = APPEARANCES.map((value) => ({
  value,
  label: accountStrings.appearances[value],
  icon: ICONS[value],
}));

export function AppearanceRow() {
  const { appearance, setAppearance } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="contrast-outline"
        label={accountStrings.appearance}
        value={accountStrings.appearances[appearance]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={accountStrings.appearance}>
        <ChipGroup
          label={accountStrings.appearance}
          options={OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Sheet>
    </>
  );
}
