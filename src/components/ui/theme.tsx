import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const LIGHT = {
  ground: '#F1E6CB',
  sheet: '#FBF6E9',
  well: '#FFFDF7',
  selected: '#EEE1BE',
  rule: '#DCCFAC',
  outline: '#85795B',
  ink: '#292317',
  muted: '#625840',
  action: '#1E4479',
  onAction: '#FFFDF7',
  alert: '#A02A1C',
  caution: '#7A5200',
  good: '#2C6237',
  scrim: 'rgba(25, 20, 10, 0.55)',
};

export type Colors = typeof LIGHT;
export type Tone = keyof Colors;

const DARK: Colors = {
  ground: '#17140E',
  sheet: '#211D15',
  well: '#14110C',
  selected: '#352E1F',
  rule: '#3B3425',
  outline: '#8C8063',
  ink: '#F1E8D2',
  muted: '#BAAE90',
  action: '#E8CD8A',
  onAction: '#1B160C',
  alert: '#F4998A',
  caution: '#E5B455',
  good: '#97CB9C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const RADIUS = 4;
export const TOUCH_SIZE = 44;
export const READING_WIDTH = 820;

const ColorsContext = createContext(LIGHT);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Builds a style sheet once for each colour scheme, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(define(LIGHT));
  const dark = StyleSheet.create(define(DARK));
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}
