import type { User } from '@/features/session';
import { notificationSettingsStrings as strings } from '@/i18n/alerts';
import { ListGroup, SwitchRow } from '@/ui';

import { useAlertPreferences } from '../useAlertPreferences';
import { TimeRow } from './TimeRow';

const DEFAULT_QUIET_HOURS = { quietHoursStart: '23:00', quietHoursEnd: '07:00' };
const NO_QUIET_HOURS = { quietHoursStart: null, quietHoursEnd: null };

export function QuietHoursGroup({ user }: { user: User }) {
  const { preferences, changePreferences } = useAlertPreferences(user);
  const { quietHoursStart, quietHoursEnd } = preferences;
  const isOn = quietHoursStart !== null && quietHoursEnd !== null;

  return (
    <ListGroup title={strings.quietHoursTitle}>
      <SwitchRow
        icon="moon-outline"
        label={strings.quietHoursSwitch}
        detail={strings.quietHoursDetail}
        isOn={isOn}
        onChange={() => changePreferences(isOn ? NO_QUIET_HOURS : DEFAULT_QUIET_HOURS)}
      />
      {isOn && (
        <TimeRow
          icon="bed-outline"
          label={strings.quietHoursStart}
          sheetTitle={strings.startSheetTitle}
          time={quietHoursStart}
          excludedTime={quietHoursEnd}
          onChange={(time) => changePreferences({ quietHoursStart: time, quietHoursEnd })}
        />
      )}
      {isOn && (
        <TimeRow
          icon="sunny-outline"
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
