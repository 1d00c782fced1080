import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { completeHeater, queueHeaters } from '../support/heaters';
import { launch, press, savedHeaters, type, wait } from '../support/render-app';

const resize = (width) =>
  act(() => Dimensions.set({ window: { width, height: 900, fontScale: 1 } }));
const valueOf = (name) => screen.getByLabelText(name).props.value;

function typeOut(name, text) {
  for (let length = 1; length <= text.length; length++) type(name, text.slice(0, length));
}

function backspaceAll(name) {
  while (valueOf(name)) type(name, valueOf(name).slice(0, -1));
}

beforeEach(() => resize(1180));

test('a note that is typed, filed and backspaced without losing the focus stays whole', async () => {
  await launch([completeHeater({ clarityNote: '' })]);
  await press('button', 'Behind the furnace');
  typeOut('Flush clarity note', 'Sandy');
  await press('radio', 'Filed');
  backspaceAll('Flush clarity note');
  await wait(600);
  expect(savedHeaters()).toMatchObject([{ status: 'filed', clarityNote: 'Sandy' }]);
});

test.each([
  ['keeps a heater that has notes', 'Loft', [{ label: 'Atic', locationNote: 'Loft' }]],
  ['drops one that has nothing else', '', []],
])('emptying a first label %s', async (_, location, saved) => {
  await launch([]);
  await press('button', 'Add heater');
  type('Location note', location);
  typeOut('Label', 'Atic');
  backspaceAll('Label');
  await wait(600);
  expect(savedHeaters()).toMatchObject(saved);
});

test('undoing a filing stores the typing that only Filed forbade', async () => {
  await launch([completeHeater()]);
  await press('tab', 'Review');
  await press('button', 'Behind the furnace');
  await press('button', 'Mark filed');
  type('Flush clarity note', '');
  await press('button', 'Undo');
  await wait(600);
  expect(savedHeaters()).toMatchObject([{ status: 'flushed', clarityNote: '' }]);
});

test('the list holds still until the editor closes, even over a change of tab', async () => {
  const order = () =>
    screen
      .getAllByRole('button', { name: /^Menu for/ })
      .map((menu) => menu.props.accessibilityLabel.replace('Menu for ', ''));
  await launch(queueHeaters());
  await press('button', 'Menu for Three');
  for (const [role, name] of [
    ['button', 'Edit'],
    ['radio', 'High'],
    ['radio', 'Gritty'],
    ['tab', 'Plan'],
    ['tab', 'Rows'],
  ]) {
    await press(role, name);
  }
  expect(order()).toEqual(['Ten', 'Six', 'Three', 'Done']);
  await press('button', 'Close editor');
  await press('tab', 'Plan');
  await press('tab', 'Rows');
  expect(order()).toEqual(['Ten', 'Three', 'Six', 'Done']);
});

test('unlabelled typing survives a rotation', async () => {
  await launch([]);
  await press('button', 'Add heater');
  type('Location note', 'Loft');
  for (const width of [400, 1180]) {
    await resize(width);
    await wait();
    expect(valueOf('Location note')).toBe('Loft');
  }
});

test.each([
  ['Keep editing', 'Loft'],
  ['Discard', 'Behind the furnace'],
])('a link to another heater asks first: %s', async (answer, location) => {
  await launch([completeHeater()]);
  await press('button', 'Add heater');
  type('Location note', 'Loft');
  act(() => router.navigate(`/heater/${completeHeater().id}`));
  await wait();
  await press('button', answer);
  expect(valueOf('Location note')).toBe(location);
});
