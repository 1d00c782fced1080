import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';
import { documentOf } from './heaters';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }) =>
      children,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
export const copied = () => require('expo-clipboard').setStringAsync.mock.lastCall[0];

/** Without `heaters`, the app starts on whatever it last saved. */
export async function launch(heaters) {
  if (heaters) {
    for (const file of new Directory(Paths.document).list()) file.delete();
    if (heaters.length > 0) new File(Paths.document, 'notebook.json').write(documentOf(heaters));
  }
  renderRouter('./app');
  await wait();
}

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const type = (name, text) => fireEvent.changeText(screen.getByLabelText(name), text);
