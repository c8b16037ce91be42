import { View } from 'react-native';
import { Switch } from 'react-native-switch';

import { playSelectionHaptic } from '@/lib/haptics';
import { useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'detail' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because react-native-switch drops the checked state. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isOn}
            circleSize={24}
            barHeight={30}
            switchWidthMultiplier={2.1}
            switchLeftPx={2.4}
            switchRightPx={2.4}
            circleBorderWidth={0}
            renderActiveText={false}
            renderInActiveText={false}
            backgroundActive={colors.accent}
            backgroundInactive={colors.lineStrong}
            circleActiveColor={colors.white}
            circleInActiveColor={colors.white}
            {...{ focusable: false }}
          />
        </View>
      }
    />
  );
}
