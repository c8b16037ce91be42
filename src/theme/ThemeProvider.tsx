import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import kebabCase from 'lodash/kebabCase';
import mapKeys from 'lodash/mapKeys';
import { colorScheme, useColorScheme, vars } from 'nativewind';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { type Palette, palettes } from './colors';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const APPEARANCE_KEY = 'appearance';

interface Theme {
  colors: Palette;
  isDark: boolean;
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren) {
  const { preferences } = useServices().storage;
  const [appearance, setAppearance] = useState<Appearance>(
    () => APPEARANCES.find((name) => name === preferences.getItem(APPEARANCE_KEY)) ?? 'system',
  );
  useLayoutEffect(() => {
    colorScheme.set(appearance);
    preferences.setItem(APPEARANCE_KEY, appearance);
  }, [appearance, preferences]);

  // A phone reports the scheme set above asynchronously, after the first frame is drawn.
  const reportedScheme = useColorScheme().colorScheme;
  const isDark = (appearance === 'system' ? reportedScheme : appearance) === 'dark';
  const colors = isDark ? palettes.dark : palettes.light;
  const theme = useMemo(
    () => ({ colors, isDark, appearance, setAppearance }),
    [colors, isDark, appearance],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);
  const variables = useMemo(
    () => vars(mapKeys(colors, (_, name) => `--${kebabCase(name)}`)),
    [colors],
  );

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <View className="flex-1 bg-page" style={variables}>
          {children}
        </View>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor.');
  return theme;
}
