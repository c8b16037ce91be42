import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';

export const fontAssets = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

// One family per weight: Android adds synthetic bold when fontWeight is set on a custom font.
export const fontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

// Lines are at least 1.5 times the font size, or Arabic ascenders and descenders are clipped.
export const textVariants = {
  display: { fontSize: 28, lineHeight: 42, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 34, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 28, fontFamily: fontFamilies.semibold },
  bodyStrong: { fontSize: 16, lineHeight: 26, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 26, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 22, fontFamily: fontFamilies.semibold },
  detail: { fontSize: 14, lineHeight: 22, fontFamily: fontFamilies.regular },
  captionStrong: { fontSize: 12, lineHeight: 19, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 12, lineHeight: 19, fontFamily: fontFamilies.regular },
};

export type TextVariant = keyof typeof textVariants;
