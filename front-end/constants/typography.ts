// Each weight is imported by its own path: the package root would bundle all 14.
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  MonoMedium: IBMPlexMono_500Medium,
  MonoSemiBold: IBMPlexMono_600SemiBold,
  SansRegular: IBMPlexSans_400Regular,
  SansMedium: IBMPlexSans_500Medium,
};

export const TextStyles = {
  display: { fontFamily: 'MonoSemiBold', fontSize: 30, lineHeight: 37, letterSpacing: -0.6 },
  title: { fontFamily: 'MonoSemiBold', fontSize: 22, lineHeight: 29, letterSpacing: -0.4 },
  heading: { fontFamily: 'MonoSemiBold', fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: 'MonoSemiBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'MonoMedium', fontSize: 14, lineHeight: 20 },
  eyebrow: {
    fontFamily: 'MonoMedium',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: 'MonoMedium', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'MonoMedium', fontSize: 12, lineHeight: 16 },
  body: { fontFamily: 'SansRegular', fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: 'SansMedium', fontSize: 16, lineHeight: 22 },
  small: { fontFamily: 'SansRegular', fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: 'SansRegular', fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;
export type TextVariant = keyof typeof TextStyles;

export const MAX_FONT_SCALE = 2;
/** Large styles scale less, as they do in the system, so that long words still fit a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.7,
  button: 1.7,
};
