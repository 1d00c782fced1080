import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Snackbar } from './snackbar';

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const CONFIG: ToastConfig = {
  success: ({ isVisible, text1 }) => (isVisible && text1 ? <Snackbar message={text1} /> : null),
};

export function showToast(message: string): void {
  Toast.show({ text1: message });
}

/** Toasts come over the title, clear of the keyboard and of Undo. */
export function ToastHost(): ReactElement {
  return <Toast config={CONFIG} swipeable={false} topOffset={useSafeAreaInsets().top + 10} />;
}
