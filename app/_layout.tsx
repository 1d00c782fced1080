export { AppRoot as default } from '@/components/shell/app-root';

// A link straight to a heater still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
