import type { View } from 'react-native';

export function moveFocusTo(control: View | null | undefined): void {
  control?.focus();
}
