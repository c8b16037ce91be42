import Svg, { Circle, G, Path } from 'react-native-svg';

import { type ColorName, useTheme } from '@/theme';

const CREST_ANGLES = [-26, 0, 26, 52, 78];

interface HoopoeProps {
  bodyColor: string;
  detailColor: string;
}

/** The hoopoe, the bird that brings news, drawn in a 100 by 100 box. It faces left, as text runs. */
export function Hoopoe({ bodyColor, detailColor }: HoopoeProps) {
  const { highlight } = useTheme().colors;
  return (
    <G>
      {CREST_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle} 45 44)`}>
          <Path d="M45 40C39 30 38.5 15 45 5c6.5 10 6 25 0 35Z" fill={highlight} />
          <Path d="M45 5c2 3.1 3.3 6.6 4 10.2h-8C41.7 11.6 43 8.1 45 5Z" fill={bodyColor} />
        </G>
      ))}
      <Path d="M33 41C21 42 10 47 3 56c9-5 19-7 30-7Z" fill={highlight} />
      <Path
        d="M30 45a15 15 0 0 1 30 0c0 9 8 14 19 17l18 5C90 84 76 94 59 94 42 94 31 82 31 67c0-6 2-9 1-14-1-3-2-5-2-8Z"
        fill={bodyColor}
      />
      <Path
        d="M50 66c2 9 8 14 17 16M60 67c2 5 7 9 14 10M70 68c2 2 5 4 9 4"
        stroke={detailColor}
        strokeWidth={3.5}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={41} cy={43} r={2.8} fill={detailColor} />
    </G>
  );
}

interface BrandMarkProps {
  size: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function BrandMark({ size, color = 'accent', backgroundColor = 'page' }: BrandMarkProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Hoopoe bodyColor={colors[color]} detailColor={colors[backgroundColor]} />
    </Svg>
  );
}
