import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { useState } from 'react';
import { View } from 'react-native';

import { formatTimeOfDay, notificationSettingsStrings as strings } from '@/i18n/alerts';
import { ChipGrid, type GridOption, type IconName, ListRow, Sheet, Text } from '@/ui';

const DAY_PERIODS = [
  { label: strings.beforeNoon, firstHour: 0 },
  { label: strings.afterNoon, firstHour: 12 },
];

function createHourRows(firstHour: number, excludedTime: string): GridOption<string>[][] {
  const options = range(12).map((offset) => {
    const value = `${String(firstHour + offset).padStart(2, '0')}:00`;
    return { value, label: String(offset || 12), isDisabled: value === excludedTime };
  });
  return chunk(options, 6);
}

interface TimeRowProps {
  icon: IconName;
  label: string;
  sheetTitle: string;
  /** "HH:MM". */
  time: string;
  /** The other end of the range, which would make it empty. */
  excludedTime: string;
  onChange: (time: string) => void;
}

/** A row that opens a sheet of the day's whole hours. */
export function TimeRow(props: TimeRowProps) {
  const { icon, label, sheetTitle, time, excludedTime, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  function chooseTime(newTime: string) {
    setIsOpen(false);
    onChange(newTime);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={formatTimeOfDay(time)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={sheetTitle}>
        {DAY_PERIODS.map((period) => (
          <View key={period.label} className="gap-1">
            <Text variant="label" color="secondary">
              {period.label}
            </Text>
            <ChipGrid
              label={period.label}
              rows={createHourRows(period.firstHour, excludedTime)}
              value={time}
              onChange={chooseTime}
            />
          </View>
        ))}
      </Sheet>
    </>
  );
}
