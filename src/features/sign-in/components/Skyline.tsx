import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** Kuwait Towers and the city behind them, as a faint backdrop. */
export function Skyline() {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-end opacity-10">
      <Svg width={220} height="100%" viewBox="0 0 220 240" preserveAspectRatio="xMinYMax meet">
        <G fill={colors.white}>
          <Path d="M60 14 51 240h18ZM104 62l-8 178h16ZM24 110l-5 130h10Z" />
          <Circle cx={60} cy={76} r={12} />
          <Circle cx={60} cy={128} r={24} />
          <Circle cx={104} cy={146} r={19} />
          <Path d="M126 240v-62h20v-22l22-12v96Zm46 0v-52h22v16h22v36Z" />
        </G>
      </Svg>
    </View>
  );
}
