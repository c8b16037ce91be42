import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { type Palette, useTheme } from '@/theme';

import { Hoopoe } from './BrandMark';

const VIEW_WIDTH = 220;
const VIEW_HEIGHT = 170;

const roundStroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function AdCardShape({ colors, children }: { colors: Palette; children?: ReactNode }) {
  return (
    <G transform="rotate(-6 76 92)">
      <Rect
        x={34}
        y={42}
        width={84}
        height={100}
        rx={12}
        fill={colors.card}
        stroke={colors.lineStrong}
      />
      <Rect x={42} y={50} width={68} height={52} rx={7} fill={colors.inset} />
      <Rect x={72} y={111} width={38} height={8} rx={4} fill={colors.accent} />
      <Rect x={52} y={125} width={58} height={6} rx={3} fill={colors.line} />
      {children}
    </G>
  );
}

const CLOUD_PATH = 'M48 122a20 20 0 0 1-2-40 28 28 0 0 1 54-6 23 23 0 0 1 2 46Z';
const HOUSE_PATH = 'M76 59 57 76h5v18h10V83h8v11h10V76h5Z';

/** What the hoopoe looks at in each illustration. */
const SUBJECTS = {
  search: (colors) => (
    <>
      <AdCardShape colors={colors}>
        <Path d={HOUSE_PATH} fill={colors.accent} />
      </AdCardShape>
      <Circle
        cx={42}
        cy={108}
        r={19}
        fill={colors.card}
        fillOpacity={0.7}
        stroke={colors.highlight}
        strokeWidth={7}
      />
      <Path d="m28 123-12 14" stroke={colors.highlight} strokeWidth={8} {...roundStroke} />
    </>
  ),
  alerts: (colors) => (
    <G transform="rotate(-12 74 90)">
      <Circle cx={74} cy={128} r={10} fill={colors.accent} />
      <Path
        d="M74 44a7 7 0 0 1 7 7c14 4 22 16 22 32 0 18 4 25 10 32 3 4 1 10-5 10H40c-6 0-8-6-5-10 6-7 10-14 10-32 0-16 8-28 22-32a7 7 0 0 1 7-7Z"
        fill={colors.highlight}
      />
      <Path d="M57 84c0-9 3-16 10-20" stroke={colors.white} strokeWidth={4} {...roundStroke} />
      <Path
        d="M30 76c1-12 6-21 14-28M118 76c-1-12-6-21-14-28"
        stroke={colors.accent}
        strokeWidth={4}
        {...roundStroke}
      />
    </G>
  ),
  post: (colors) => (
    <>
      <AdCardShape colors={colors}>
        <Path
          d="M52 88v-7c0-3 2-5 5-6l6-9c1-1 2-2 4-2h18c2 0 3 1 4 2l6 9c3 1 5 3 5 6v7Z"
          fill={colors.accent}
        />
        <Path d="m63 75 4-7h18l4 7Z" fill={colors.inset} />
        <Circle cx={63} cy={88} r={5} fill={colors.primary} />
        <Circle cx={89} cy={88} r={5} fill={colors.primary} />
      </AdCardShape>
      <Circle cx={36} cy={50} r={17} fill={colors.highlight} />
      <Path d="M36 42v16M28 50h16" stroke={colors.onHighlight} strokeWidth={4} {...roundStroke} />
    </>
  ),
  favourites: (colors) => (
    <AdCardShape colors={colors}>
      <Path
        d="M76 94C50 78 58 58 69 60c3 0 6 3 7 5 1-2 4-5 7-5 11-2 19 18-7 34Z"
        fill={colors.danger}
      />
    </AdCardShape>
  ),
  account: (colors) => (
    <AdCardShape colors={colors}>
      <Circle cx={76} cy={69} r={10} fill={colors.highlight} />
      <Path d="M56 102c0-13 9-20 20-20s20 7 20 20Z" fill={colors.accent} />
    </AdCardShape>
  ),
  unavailable: (colors) => (
    <>
      <AdCardShape colors={colors}>
        <Path d={HOUSE_PATH} fill={colors.lineStrong} />
      </AdCardShape>
      <Circle cx={36} cy={50} r={17} fill={colors.highlight} />
      <Path
        d="m30 44 12 12m0-12L30 56"
        stroke={colors.onHighlight}
        strokeWidth={4}
        {...roundStroke}
      />
    </>
  ),
  success: (colors) => (
    <>
      <AdCardShape colors={colors}>
        <Path d={HOUSE_PATH} fill={colors.accent} />
      </AdCardShape>
      <Circle cx={36} cy={50} r={19} fill={colors.highlight} />
      <Path d="m27 50 7 7 11-13" stroke={colors.onHighlight} strokeWidth={4} {...roundStroke} />
    </>
  ),
  offline: (colors) => (
    <>
      <Path d={CLOUD_PATH} fill={colors.card} stroke={colors.lineStrong} strokeWidth={1.5} />
      <Path d="m44 52 62 82" stroke={colors.highlight} strokeWidth={7} {...roundStroke} />
    </>
  ),
  error: (colors) => (
    <>
      <Path d={CLOUD_PATH} fill={colors.card} stroke={colors.lineStrong} strokeWidth={1.5} />
      <Path d="M78 84 58 116h14l-5 28 25-38H77l8-22Z" fill={colors.highlight} />
    </>
  ),
} satisfies Record<string, (colors: Palette) => ReactNode>;

export type IllustrationName = keyof typeof SUBJECTS;

export function Illustration({ name, width }: { name: IllustrationName; width: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      aria-hidden
    >
      <Circle cx={110} cy={86} r={80} fill={colors.accent} fillOpacity={0.12} />
      <Path d="m176 22 3 8 8 3-8 3-3 8-3-8-8-3 8-3Z" fill={colors.highlight} />
      <Circle cx={148} cy={34} r={3} fill={colors.accent} />
      {SUBJECTS[name](colors)}
      <Path
        d="M160 138v15h-7m18-15v15h-7"
        stroke={colors.highlight}
        strokeWidth={3}
        {...roundStroke}
      />
      <G transform="translate(114 58) scale(0.88)">
        <Hoopoe bodyColor={colors.accent} detailColor={colors.card} />
      </G>
    </Svg>
  );
}
