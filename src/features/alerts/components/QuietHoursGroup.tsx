import range from 'lodash/range';
import { useState } from 'react';

import type { User } from '@/features/session';
import { formatTimeOfDay, notificationSettingsStrings as strings } from '@/i18n/alerts';
import { ChipGroup, ListGroup, ListRow, type Option, Sheet, SwitchRow, Text } from '@/ui';

import { useAlertPreferences } from '../useAlertPreferences';

const DEFAULT_QUIET_HOURS = { quietHoursStart: '23:00', quietHoursEnd: '07:00' };
const NO_QUIET_HOURS = { quietHoursStart: null, quietHoursEnd: null };

const HOUR_OPTIONS: Option<string>[] = range(24).map((hour) => {
  const time = `${String(hour).padStart(2, '0')}:00`;
  return { value: time, label: formatTimeOfDay(time) };
});

interface TimeRowProps {
  label: string;
  sheetTitle: string;
  time: string;
  /** The other end of the range, which would make it empty. */
  excludedTime: string;
  onChange: (time: string) => void;
}

function TimeRow({ label, sheetTitle, time, excludedTime, onChange }: TimeRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow label={label} value={formatTimeOfDay(time)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={sheetTitle}>
        <Text variant="detail" color="secondary">
          {strings.timeZone}
        </Text>
        <ChipGroup
          label={sheetTitle}
          options={HOUR_OPTIONS.filter(({ value }) => value !== excludedTime)}
          value={time}
          onChange={(newTime) => {
            setIsOpen(false);
            onChange(newTime);
          }}
        />
      </Sheet>
    </>
  );
}

export function QuietHoursGroup({ user }: { user: User }) {
  const { preferences, changePreferences } = useAlertPreferences(user);
  const { quietHoursStart, quietHoursEnd } = preferences;
  const isOn = quietHoursStart !== null && quietHoursEnd !== null;

  return (
    <ListGroup title={`${strings.quietHoursTitle}، ${strings.timeZone}`}>
      <SwitchRow
        icon="moon-outline"
        label={strings.quietHoursSwitch}
        detail={strings.quietHoursDetail}
        isOn={isOn}
        onChange={() => changePreferences(isOn ? NO_QUIET_HOURS : DEFAULT_QUIET_HOURS)}
      />
      {isOn && (
        <TimeRow
          label={strings.quietHoursStart}
          sheetTitle={strings.startSheetTitle}
          time={quietHoursStart}
          excludedTime={quietHoursEnd}
          onChange={(time) => changePreferences({ quietHoursStart: time, quietHoursEnd })}
        />
      )}
      {isOn && (
        <TimeRow
          label={strings.quietHoursEnd}
          sheetTitle={strings.endSheetTitle}
          time={quietHoursEnd}
          excludedTime={quietHoursStart}
          onChange={(time) => changePreferences({ quietHoursStart, quietHoursEnd: time })}
        />
      )}
    </ListGroup>
  );
}
