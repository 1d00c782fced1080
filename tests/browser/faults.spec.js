import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import {
  addHeater,
  backToList,
  button,
  closeEditor,
  field,
  holdTime,
  launch,
  launchWithFiles,
  openRow,
  restart,
  rows,
  savedHeaters,
  shows,
  storedFiles,
} from '../support/browser';
import { bareHeater, completeHeater, documentOf } from '../support/heaters';

test('with storage full, the edit is kept, marked, and saved on Retry', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await page.evaluate(() => {
    for (const [type, method] of [
      [IDBObjectStore, 'put'],
      [Storage, 'setItem'],
    ]) {
      const write = type.prototype[method];
      type.prototype[method] = function (...args) {
        if (window.full) throw new DOMException('Full', 'QuotaExceededError');
        return write.apply(this, args);
      };
    }
    window.full = true;
  });
  await openRow(page, 'Basement');
  await field(page, 'Location note').fill('Loft');
  await expect(page.getByRole('alert').getByText('Could not save — try again')).toBeVisible();
  await expect(field(page, 'Location note')).toHaveValue('Loft');
  expect(await savedHeaters(page, 'Basement')).toEqual([completeHeater()]);
  await page.evaluate(() => (window.full = false));
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toBeHidden();
  await restart(page);
  await shows(page, 'Loft');
});

test('a second tab waits for the first, then has its edits', async ({ page, context }) => {
  await launch(page, [completeHeater()]);
  const second = await context.newPage();
  await second.goto('/');
  await shows(second, 'Open in another tab');
  await addHeater(page, 'Attic');
  await page.close({ runBeforeUnload: true });
  await shows(second, 'Attic');
  await addHeater(second, 'Garage');
  expect(await savedHeaters(second, 'Garage')).toHaveLength(3);
});

test('a damaged document is set aside, and the last good copy opens', async ({ page }) => {
  const good = documentOf([completeHeater()]);
  const damaged = good.slice(0, 200);
  await launchWithFiles(page, { 'notebook.json': damaged, 'notebook.previous.json': good });
  await expect(page.getByRole('alert')).toContainText('This is the last good copy');
  await addHeater(page, 'Attic');
  expect(await savedHeaters(page, 'Attic')).toHaveLength(2);
  expect(Object.values(await storedFiles(page))).toContain(damaged);
});

test('a notebook from a newer app is refused and left as it is', async ({ page }) => {
  const files = { 'notebook.json': '{"version":99}' };
  await launchWithFiles(page, files);
  await shows(page, 'This notebook needs a newer app');
  expect(await storedFiles(page)).toEqual(files);
});

test('a notebook in format 1 opens, and an edit keeps the rest of it', async ({ page }) => {
  const stored = readFileSync('tests/fixtures/notebook-v1.json', 'utf8');
  const { heaters } = JSON.parse(stored);
  await launchWithFiles(page, { 'notebook.json': stored });
  await addHeater(page, 'One more');
  expect((await savedHeaters(page, 'One more')).slice(0, -1)).toEqual(heaters);
});

test('a 1 MB paste is refused by count, and the note before it is kept', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await openRow(page, 'Basement');
  await field(page, 'Valve or hose action').fill('the valve '.repeat(100_000));
  await shows(page, '999,720 characters too many. The limit is 280.');
  await closeEditor(page);
  await button(page, 'Discard').click();
  await restart(page);
  expect(await savedHeaters(page, 'Basement')).toEqual([completeHeater()]);
});

for (const path of ['/heater/nobody', '/nowhere']) {
  test(`a link to ${path} shows the way back`, async ({ page }) => {
    await launch(page, [completeHeater()], path);
    await shows(page, 'Not in this notebook');
    await button(page, 'Back to Rows').click();
    await shows(page, 'Basement');
  });
}

test('a render error shows the way back, and the last edit is kept', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await addHeater(page, 'Attic');
  await backToList(page);
  // Export reads the date as it draws.
  await page.evaluate(() => Reflect.deleteProperty(Date.prototype, 'getMonth'));
  await page.getByRole('tab', { name: 'Export' }).click();
  await shows(page, 'This screen could not be shown');
  await button(page, 'Back to Rows').click();
  await shows(rows(page), 'Attic');
});

test('Delete all data, with a save pending, leaves no heater and no file', async ({ page }) => {
  await launch(page, [completeHeater()], '/settings');
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await expect(button(page, 'Delete all data')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await holdTime(page);
  await field(page, 'Packet title').fill('Pending');
  await button(page, 'Delete all data').click();
  await page.clock.resume();
  await shows(page, 'All data deleted');
  await restart(page);
  await shows(page, 'No heaters yet');
  expect(await storedFiles(page)).toEqual({});
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('a full notebook says so on Add', async ({ page }) => {
  await launch(
    page,
    Array.from({ length: 10_000 }, (_, at) => bareHeater({ label: `Unit ${at}` })),
  );
  await button(page, 'Add heater').click();
  await shows(page, 'The notebook is full: it holds up to 10,000 heaters');
});
