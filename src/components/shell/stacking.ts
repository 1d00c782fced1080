import { Platform, type ViewStyle } from 'react-native';

// A browser's stack hides a covered screen with display: none. A list there measures its rows as
// empty and loses its place, so the screen is left laid out and made invisible.
export const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';
export const COVERED = (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) as ViewStyle;
