import { expect, test } from '@playwright/test';
import {
  addHeater,
  backToList,
  button,
  clipboard,
  field,
  launch,
  openRow,
  openTab,
  radio,
  rows,
  text,
} from '../support/browser';
import { completeHeater, QUEUE_TEXT, queueHeaters } from '../support/heaters';

const shows = (page, words) => expect(text(page, words).first()).toBeVisible();

test('1. New row scores correctly', async ({ page }) => {
  await launch(page);
  await addHeater(page, 'Basement 50 gal');
  await radio(page, 'Priority', 'High').click();
  await radio(page, 'Clarity level', 'Gritty').click();
  for (const words of ['Why it scores 12', 'Flush soon', 'Complete missing details before filing'])
    await shows(page, words);
});

test('2. Complete row scores low', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await openRow(page, 'Basement');
  await shows(page, 'Why it scores 1');
  await shows(page, 'Routine check');
});

test('3. Valve/hose wording check', async ({ page }) => {
  await launch(page, [completeHeater({ valveHoseAction: 'done' })], '/review');
  await shows(page, '“done” names neither valve nor hose.');
});

test('4. Filing blocked by gaps', async ({ page }) => {
  await launch(page, [completeHeater({ clarityNote: '' })]);
  await openRow(page, 'Basement');
  await radio(page, 'Status', 'Filed').click();
  await shows(page, 'Cannot be filed while the flush clarity note is empty.');
  await expect(radio(page, 'Status', 'Flushed')).toBeChecked();
});

test('5. Plan queue order and copy', async ({ page }) => {
  await launch(page, queueHeaters(), '/plan');
  await button(page, 'Copy queue').click();
  await shows(page, 'Copied 3 actions');
  expect(await clipboard(page)).toBe(QUEUE_TEXT);
});

test('8. Delete with undo', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await openRow(page, 'Basement');
  await button(page, 'Delete heater').click();
  await button(page, 'Delete').click();
  await shows(page, 'No heaters yet');
  await button(page, 'Undo').click();
  await openRow(page, 'Basement');
  await shows(page, 'Why it scores 1');
});

test('9. Data persists, on a reload straight after the last keystroke', async ({ page }) => {
  await launch(page);
  for (const label of ['Unit 10', 'unit 2', 'Unit 1']) await addHeater(page, label);
  await field(page, 'Location note').pressSequentially('Loft');
  await page.reload();
  await page.getByRole('main').last().waitFor();
  await backToList(page);
  await expect(rows(page)).toHaveCount(3);
  await shows(page, 'Loft');
  await openTab(page, 'Plan');
  await button(page, 'Copy queue').click();
  await shows(page, 'Copied 3 actions');
  expect((await clipboard(page)).match(/unit \d+/gi)).toEqual(['Unit 1', 'unit 2', 'Unit 10']);
});

test('a second tab waits for the first to close', async ({ page, context }) => {
  await launch(page, [completeHeater()]);
  const second = await context.newPage();
  await second.goto('/');
  await shows(second, 'Open in another tab');
  await page.close();
  await shows(second, 'Basement');
});

test('five incomplete heaters reach Filed through Review alone', async ({ page }) => {
  await launch(
    page,
    [...'ABCDE'].map((label) => completeHeater({ label, clarityNote: '' })),
    '/review',
  );
  await text(page, 'Flush clarity note').first().click();
  for (const label of 'ABCDE') {
    await expect(field(page, 'Label')).toHaveValue(label);
    await expect(field(page, 'Flush clarity note')).toBeFocused();
    await page.keyboard.type('ran clear');
    await button(page, 'Next missing detail').click();
  }
  await button(page, 'File 5 flushed').click();
  await openTab(page, 'Plan');
  await shows(page, 'Nothing to plan');
});
