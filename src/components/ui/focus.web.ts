import type { TextInput, View } from 'react-native';

export function moveFocusTo(control: View | null | undefined): void {
  (control as HTMLElement | null | undefined)?.focus({ preventScroll: true });
}

export function moveCaret(input: TextInput, position: number): void {
  (input as unknown as HTMLInputElement).setSelectionRange(position, position);
}
