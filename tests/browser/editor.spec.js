import { expect, test } from '@playwright/test';
import {
  addHeater,
  button,
  checkbox,
  closeEditor,
  field,
  launch,
  openRow,
  openTab,
  restart,
  rows,
  savedHeaters,
  shows,
} from '../support/browser';
import { bareHeater, completeHeater } from '../support/heaters';

test('280 accented letters save; 281 show an error and keep the text', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await openRow(page, 'Basement');
  const note = field(page, 'Follow-up note');
  await note.fill('é'.repeat(280));
  await note.pressSequentially('é');
  await expect(page.getByRole('alert')).toHaveText('1 character too many. The limit is 280.');
  await expect(note).toHaveValue('é'.repeat(281));
  await field(page, 'Location note').fill('Loft');
  const [saved] = await savedHeaters(page, 'Loft');
  expect(saved.followUpNote).toBe('é'.repeat(280));
});

test('three ticks outlast a change of tab and a restart', async ({ page }) => {
  await launch(page);
  await addHeater(page, 'Attic');
  for (const item of ['Power or gas', 'Cold supply', 'Area']) await checkbox(page, item).click();
  await openTab(page, 'Plan');
  await restart(page);
  await openRow(page, 'Attic');
  await shows(page, 'Readiness checklist 3/5');
});

test('text stays on its own row when Add or another row is tapped at once', async ({ page }) => {
  await launch(
    page,
    [...'AB'].map((label) => bareHeater({ label })),
  );
  await openRow(page, 'A');
  await field(page, 'Location note').pressSequentially('for A');
  await openRow(page, 'B');
  await field(page, 'Location note').pressSequentially('for B');
  await addHeater(page, 'Cellar');
  const saved = await savedHeaters(page, 'Cellar');
  expect(saved.map(({ locationNote }) => locationNote)).toEqual(['for A', 'for B', '']);
});

test('the follow-up note stays in view when a keyboard shrinks a landscape window', async ({
  page,
}) => {
  const sides = Object.values(page.viewportSize());
  const [width, height] = [Math.max(...sides), Math.min(...sides)];
  await page.setViewportSize({ width, height });
  await launch(page, [completeHeater()]);
  await openRow(page, 'Basement');
  await field(page, 'Follow-up note').click();
  await page.setViewportSize({ width, height: Math.round(height * 0.55) });
  await expect(field(page, 'Follow-up note')).toBeInViewport({ ratio: 0.9 });
});

test('typing, valid or not, survives resizing across the split-view width', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await openRow(page, 'Basement');
  await field(page, 'Check date note').fill('x'.repeat(90));
  await field(page, 'Location note').fill('');
  for (const width of [390, 1180, 600, 820]) {
    await page.setViewportSize({ width, height: 820 });
    await expect(button(page, width < 760 ? 'Back' : 'Close editor')).toBeVisible();
    await expect(field(page, 'Location note')).toBeFocused();
    await page.keyboard.type(`${width} `);
  }
  await expect(field(page, 'Location note')).toHaveValue('390 1180 600 820 ');
  await expect(field(page, 'Check date note')).toHaveValue('x'.repeat(90));
});

test('leaving with unlabelled typing asks first, and an untouched heater vanishes', async ({
  page,
}) => {
  await launch(page);
  await button(page, 'Add heater').click();
  await expect(field(page, 'Label')).toBeFocused();
  await closeEditor(page);
  await button(page, 'Add heater').click();
  await field(page, 'Location note').fill('Loft');
  await closeEditor(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Label')).toBeFocused();
  await expect(field(page, 'Location note')).toHaveValue('Loft');
  await closeEditor(page);
  await button(page, 'Discard').click();
  await shows(page, 'No heaters yet');
});

test('the browser’s Back asks before it drops invalid typing', async ({ page }) => {
  await launch(page, [completeHeater()], '/plan');
  await page.getByTestId('queue-row').click();
  await field(page, 'Location note').fill('x'.repeat(81));
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Location note')).toHaveValue('x'.repeat(81));
});

test('a label that is backspaced away keeps its whole old value', async ({ page }) => {
  await launch(page, [completeHeater({ label: 'Loft' })]);
  await openRow(page, 'Loft');
  await field(page, 'Label').press('End');
  for (let left = 4; left > 0; left--) await page.keyboard.press('Backspace');
  await shows(page, 'Enter a label for this heater.');
  await closeEditor(page);
  await button(page, 'Discard').click();
  await shows(rows(page), 'Loft');
});

test('emptying a required note of a Filed heater offers Reopen', async ({ page }) => {
  await launch(page, [completeHeater({ status: 'filed' })]);
  await openRow(page, 'Basement');
  await field(page, 'Flush clarity note').fill('');
  await shows(page, 'A filed record needs this note.');
  await button(page, 'Reopen').click();
  expect(await savedHeaters(page, 'draft')).toMatchObject([{ clarityNote: '' }]);
});

test('a duplicate label is allowed, with the other heater’s location', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await addHeater(page, ' BASE ment');
  await shows(page, 'Another heater has this label (Behind the furnace).');
  expect(await savedHeaters(page, '"BASE ment"')).toHaveLength(2);
});
