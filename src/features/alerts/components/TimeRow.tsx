import range from 'lodash/range';
import { useState } from 'react';
import { View } from 'react-native';

import { formatTimeOfDay, notificationSettingsStrings as strings } from '@/i18n/alerts';
import { ChipGroup, ListRow, type Option, Sheet, Text } from '@/ui';

function createHourOptions(firstHour: number): Option<string>[] {
  return range(12).map((offset) => ({
    value: `${String(firstHour + offset).padStart(2, '0')}:00`,
    label: String(offset || 12),
  }));
}

const DAY_PERIODS = [
  { label: strings.beforeNoon, options: createHourOptions(0) },
  { label: strings.afterNoon, options: createHourOptions(12) },
];

interface TimeRowProps {
  label: string;
  sheetTitle: string;
  /** "HH:MM". */
  time: string;
  /** The other end of the range, which would make it empty. */
  excludedTime: string;
  onChange: (time: string) => void;
}

/** A row that opens a sheet of the day's whole hours. */
export function TimeRow({ label, sheetTitle, time, excludedTime, onChange }: TimeRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseTime(newTime: string) {
    setIsOpen(false);
    onChange(newTime);
  }

  return (
    <>
      <ListRow label={label} value={formatTimeOfDay(time)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={sheetTitle}>
        {DAY_PERIODS.map((period) => (
          <View key={period.label} className="gap-1">
            <Text variant="label" color="secondary">
              {period.label}
            </Text>
            <ChipGroup
              label={period.label}
              options={period.options.filter(({ value }) => value !== excludedTime)}
              value={time}
              onChange={chooseTime}
            />
          </View>
        ))}
      </Sheet>
    </>
  );
}
