import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Snackbar } from './snackbar';

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const CONFIG: ToastConfig = {
  success: ({ isVisible, text1 }) => (isVisible && text1 ? <Snackbar message={text1} /> : null),
};

export function showToast(message: string): void {
  Toast.show({ text1: message });
}

/** Takes no room itself: a toast stands just above it. */
export function ToastHost(): ReactElement {
  return (
    <View style={styles.host}>
      <Toast config={CONFIG} swipeable={false} position="bottom" bottomOffset={0} />
    </View>
  );
}

const styles = StyleSheet.create({ host: { alignSelf: 'stretch', pointerEvents: 'box-none' } });
