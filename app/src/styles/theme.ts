import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

const light = {
  screen: '#FCFAF7',
  tile: '#F2F0E8',
  /** Behind cut-out garments: light in both schemes, so that black clothes stay visible. */
  backdrop: '#F2F0E8',
  /** Behind shops' pictures, which are mostly shot on white. */
  productBackdrop: '#FFFFFF',
  /** A picture that is on its way, on any ground. */
  placeholder: 'rgba(140, 128, 104, 0.16)',
  accent: '#F4C753',
  accentSoft: '#FFE9B1',
  onAccent: '#1E1E1E',
  text: '#1E1E1E',
  muted: '#625845',
  inverse: '#2C2C2C',
  onInverse: '#FCFAF7',
  hairline: '#DDDDDD',
  /** Sets a sheet apart where the scrim is as dark as the sheet. */
  sheetEdge: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.25)',
  danger: '#B3261E',
  success: '#1F6B3A',
};
export type Colors = typeof light;

const dark: Colors = {
  ...light,
  screen: '#171512',
  tile: '#27241F',
  backdrop: '#DAD6CA',
  text: '#F6F2EA',
  muted: '#BDB3A0',
  inverse: '#F2F0E8',
  onInverse: '#1E1E1E',
  hairline: '#3B372F',
  sheetEdge: '#3B372F',
  scrim: 'rgba(0, 0, 0, 0.6)',
  danger: '#FF9C92',
  success: '#86D3A0',
};

export const space = { xs: 4, sm: 8, md: 12, edge: 16, lg: 24, xl: 32 } as const;
export const radius = { small: 8, tile: 12, sheet: 20, round: 999 } as const;
export const TOUCH_SIZE = 44;
/** On wide windows the app is one centred column. */
export const COLUMN_WIDTH = 720;
/** From this window width, Results shows its photo beside the items. */
export const TWO_COLUMNS_FROM = 900;
export const TWO_COLUMNS_WIDTH = 1120;

export const fontFiles = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

// Phones fall back to the system font for other scripts by themselves; browsers must be told.
const family = (name: keyof typeof fontFiles): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const typeScale = {
  title: { fontFamily: family('PlusJakartaSans_700Bold'), weight: '700', fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: family('PlusJakartaSans_700Bold'), weight: '700', fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: family('PlusJakartaSans_600SemiBold'), weight: '600', fontSize: 16, lineHeight: 23 },
  body: { fontFamily: family('PlusJakartaSans_400Regular'), weight: '400', fontSize: 16, lineHeight: 23 },
  label: { fontFamily: family('PlusJakartaSans_500Medium'), weight: '500', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: family('PlusJakartaSans_500Medium'), weight: '500', fontSize: 12, lineHeight: 17 },
} as const;
export type TypeVariant = keyof typeof typeScale;

export const useColors = (): Colors => (useColorScheme() === 'dark' ? dark : light);

/** `StyleSheet.create` for both colour schemes; gives a hook that picks the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(describe: (colors: Colors) => T): () => T {
  const sheets = { light: StyleSheet.create(describe(light)), dark: StyleSheet.create(describe(dark)) };
  return function useStyles() {
    return useColorScheme() === 'dark' ? sheets.dark : sheets.light;
  };
}
