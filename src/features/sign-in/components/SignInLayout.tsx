import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';
import { goBack } from '@/lib/navigation';
import { GUTTER, radii, useTheme } from '@/theme';
import { BrandMark, IconButton, Text, useBottomClearance } from '@/ui';

import { Skyline } from './Skyline';

const SHORT_WINDOW_HEIGHT = 700;
/** The main button under the focused field stays above the keyboard too. */
const FOCUSED_FIELD_MARGIN = 110;

interface SignInLayoutProps {
  title: string;
  subtitle: string;
}

export function SignInLayout({ title, subtitle, children }: PropsWithChildren<SignInLayoutProps>) {
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const paddingBottom = useBottomClearance();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View className="flex-1 bg-card">
      <StatusBar style="light" />
      <View className="bg-brand-deep" style={{ height: topInset }} />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        <LinearGradient
          colors={[colors.brandDeep, colors.brand]}
          style={{ paddingBottom: radii['2xl'] + GUTTER }}
        >
          <Skyline />
          <View className="flex-row px-2 pt-2">
            <IconButton icon="close" color="white" label={commonStrings.close} onPress={goBack} />
          </View>
          <View className="px-5">
            {!isShortWindow && <BrandMark size={84} color="white" backgroundColor="brand" />}
            <Text
              role="heading"
              variant="display"
              color="white"
              maxFontSizeMultiplier={1.3}
              className="mt-2"
            >
              {title}
            </Text>
            <Text color="white" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          </View>
        </LinearGradient>
        <View
          className="gap-2 rounded-t-2xl bg-card px-5 pt-6"
          style={{ marginTop: -radii['2xl'] }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
