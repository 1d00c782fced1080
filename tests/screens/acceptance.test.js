import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { completeHeater, QUEUE_TEXT, queueHeaters } from '../support/heaters';
import {
  copied,
  deleteByMenu,
  launch,
  press,
  restart,
  savedHeaters,
  shows,
  type,
  wait,
} from '../support/render-app';

test('1. New row scores correctly', async () => {
  await launch([]);
  await press('button', 'Add heater');
  type('Label', 'Basement 50 gal');
  await press('radio', 'High');
  await press('radio', 'Gritty');
  ['Why it scores 12', 'Flush soon', 'Complete missing details before filing'].forEach(shows);
});

test('2. Complete row scores low', async () => {
  await launch([completeHeater()]);
  await press('button', 'Behind the furnace');
  ['Why it scores 1', 'Routine check'].forEach(shows);
});

test('3. Valve/hose wording check', async () => {
  await launch([completeHeater({ valveHoseAction: 'done' })]);
  await press('tab', 'Review');
  shows('“done” names neither valve nor hose.');
});

test('4. Filing blocked by gaps', async () => {
  await launch([completeHeater({ clarityNote: '' })]);
  await press('button', 'Behind the furnace');
  await press('radio', 'Filed');
  shows('Cannot be filed while the flush clarity note is empty.');
  expect(screen.getByRole('radio', { name: 'Flushed' })).toBeChecked();
});

test('5. Plan queue order and copy', async () => {
  await launch(queueHeaters());
  await press('tab', 'Plan');
  await press('button', 'Copy queue');
  expect(copied()).toBe(QUEUE_TEXT);
  shows('Copied 3 actions');
});

test.each([
  ['6. CSV export quoting', { clarityNote: 'Rusty, "sandy"' }, ',"Rusty, ""sandy""",'],
  ['7. Formula cells are neutralised', { label: '=SUM(A1)' }, `plan_action\r\n"'=SUM(A1)",`],
])('%s', async (_, fields, cell) => {
  await launch([completeHeater(fields)]);
  await press('tab', 'Export');
  await press('radio', 'CSV');
  await press('button', 'Copy');
  expect(copied()).toContain('sediment_score,sediment_band,plan_action');
  expect(copied()).toContain(cell);
});

test('8. Delete with undo', async () => {
  await launch([completeHeater()]);
  await deleteByMenu('Basement');
  shows('No heaters yet');
  await wait(4500);
  expect(savedHeaters()).toEqual([]);
  await press('button', 'Undo');
  await wait(600);
  expect(savedHeaters()).toEqual([completeHeater()]);
});

test('9. Data persists', async () => {
  await launch([]);
  for (const label of ['Attic', 'Garage']) {
    await press('button', 'Add heater');
    type('Label', label);
    type('Location note', `In the ${label}`);
    await press('button', 'Back');
  }
  await wait(600);
  await restart();
  ['Attic', 'Garage', 'In the Attic', 'In the Garage'].forEach(shows);
});

test('10. No network use', async () => {
  const offline = jest.fn(() => {
    throw new Error('Airplane mode');
  });
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(global, name, { value: offline, configurable: true });
  }
  await launch([completeHeater()]);
  for (const tab of ['Plan', 'Review', 'Settings', 'Rows', 'Export']) await press('tab', tab);
  await press('button', 'Copy');
  shows('Copied packet of 1 heater');
  await press('radio', 'CSV');
  await press('button', 'Share file');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/could not/i)).toBeNull();
  expect(offline).not.toHaveBeenCalled();
});

test('11. Empty Export screen', async () => {
  await launch([]);
  await press('tab', 'Export');
  shows('Add a heater to export');
  for (const name of ['Copy', 'Share file'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});
