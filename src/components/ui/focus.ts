import { AccessibilityInfo, Keyboard, type TextInput, type View } from 'react-native';

/** Focuses a control that is not a text field. On a phone that means the screen reader's focus. */
export function moveFocusTo(control: View | null | undefined): void {
  Keyboard.dismiss();
  if (control) AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}

export function moveCaret(input: TextInput, position: number): void {
  // React Native's stand-in for Jest lacks this method.
  input.setSelection?.(position, position);
}
