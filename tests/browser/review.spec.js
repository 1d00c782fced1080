import { expect, test } from '@playwright/test';
import {
  button,
  field,
  holdTime,
  isNarrow,
  launch,
  openRow,
  openTab,
  radio,
  restart,
  shows,
  text,
} from '../support/browser';
import { completeHeater, ticks } from '../support/heaters';

const card = (page, label) =>
  page.getByTestId('review-card').filter({ has: page.getByText(label, { exact: true }) });

test('five incomplete heaters reach Filed through Review alone', async ({ page }) => {
  await launch(
    page,
    [
      completeHeater({ label: 'A', clarityNote: '', checkDateNote: '' }),
      completeHeater({ label: 'B', valveHoseAction: '' }),
      completeHeater({ label: 'C', clarityLevel: 'unknown' }),
      completeHeater({ label: 'D', locationNote: '' }),
      completeHeater({ label: 'E', followUpNote: '' }),
    ],
    '/review',
  );
  await shows(page, '0 of 5 complete');
  await text(page, 'Flush clarity note').first().click();
  const type = (words) => () => page.keyboard.type(words);
  for (const [label, control, mend] of [
    ['A', field(page, 'Flush clarity note'), type('ran clear')],
    [
      'A',
      field(page, 'Check date note'),
      () =>
        button(page, 'Today')
          .nth(isNarrow(page) ? 0 : 1)
          .click(),
    ],
    ['B', field(page, 'Valve or hose action'), type('valve shut')],
    ['C', radio(page, 'Clarity level', 'Unknown'), () => page.keyboard.press('ArrowRight')],
    ['D', field(page, 'Location note'), type('Loft')],
    ['E', field(page, 'Follow-up note'), type('None needed')],
  ]) {
    await expect(field(page, 'Label')).toHaveValue(label);
    await expect(control).toBeFocused();
    await expect(control).toBeInViewport({ ratio: 1 });
    await mend();
    await button(page, 'Next missing detail').click();
  }
  await shows(page, 'All records complete');
  await button(page, 'File 5 flushed').click();
  await shows(page, 'Filed 5 heaters');
  await openTab(page, 'Plan');
  await shows(page, 'Nothing to plan');
});

test('a dismissed hint stays away across restarts, until its note changes', async ({ page }) => {
  const hint = 'The clarity note reads as Cloudy, but the level is Clear.';
  await launch(page, [completeHeater({ clarityNote: 'Milky' })], '/review');
  await shows(page, hint);
  await button(page, 'Dismiss').click();
  await restart(page);
  await openRow(page, 'Basement');
  await shows(page, 'Nothing is missing');
  await field(page, 'Flush clarity note').fill('Very milky');
  await shows(page, hint);
});

test('mending a finding moves nothing in the list', async ({ page }) => {
  const fields = { valveHoseAction: 'spigot' };
  await launch(
    page,
    [...'AB'].map((label) => completeHeater({ label, ...fields })),
    '/review',
  );
  const below = await card(page, 'B').boundingBox();
  await button(card(page, 'A'), 'Write “spigot valve”').click();
  await shows(page, '1 of 2 complete');
  expect(await card(page, 'B').boundingBox()).toEqual(below);
  await button(page, 'Tidy list').click();
  await shows(page, 'Ready to file · 1');
});

test('filing says what stops it, names what is left, and can be undone', async ({ page }) => {
  await launch(
    page,
    [
      completeHeater({ label: 'A', clarityNote: '' }),
      completeHeater({ label: 'B', locationNote: '' }),
    ],
    '/review',
  );
  await expect(page.getByRole('img', { name: '2 heaters with missing details' })).toBeVisible();
  await expect(button(card(page, 'A'), 'Mark filed')).toBeDisabled();
  await shows(page, 'Cannot be filed while the flush clarity note is empty.');
  await holdTime(page);
  await button(card(page, 'B'), 'Mark filed').click();
  await shows(page, 'Filed “B” without its location note');
  await expect(page.getByRole('img', { name: '1 heater with missing details' })).toBeVisible();
  await button(page, 'Undo').click();
  await shows(card(page, 'B'), 'Flushed');
});

test('the filter holds the list to one field, and filed rows start collapsed', async ({ page }) => {
  await launch(
    page,
    [
      completeHeater({ label: 'A', checkDateNote: '', checklist: ticks(4) }),
      completeHeater({ label: 'B', locationNote: '', checklist: ticks(4) }),
      completeHeater({ label: 'C', locationNote: '', status: 'filed' }),
    ],
    '/review',
  );
  await shows(page, 'Area protection not recorded on 2 heaters');
  await shows(page, '1 filed with gaps, listed last');
  await radio(page, 'Filter by field', 'Location (1)').click();
  await expect(page.getByTestId('review-card')).toHaveCount(1);
  await expect(card(page, 'B')).toBeVisible();
  await button(page, 'Show filed').click();
  await expect(card(page, 'C')).toBeVisible();
});

test('Next missing detail puts the caret after the text, and the list follows', async ({
  page,
}) => {
  const labels = [...'ABCDEFGH'];
  await launch(
    page,
    labels.map((label) => completeHeater({ label, valveHoseAction: 'done' })),
    '/review',
  );
  await text(page, 'Valve or hose action').first().click();
  for (const label of labels) {
    await expect(field(page, 'Label')).toHaveValue(label);
    await expect(field(page, 'Valve or hose action')).toBeFocused();
    await page.keyboard.type(' by hose');
    await expect(field(page, 'Valve or hose action')).toHaveValue('done by hose');
    if (!isNarrow(page)) await expect(card(page, label)).toBeInViewport();
    await button(page, 'Next missing detail').click();
  }
  await shows(page, 'No more missing details in this list');
  await expect(text(page, 'All records complete')).toBeInViewport();
});

test('a hint that comes up in the editor does not push the list about', async ({ page }) => {
  test.skip(isNarrow(page), 'The list is beside the editor only on a wide screen.');
  await launch(
    page,
    [...'AB'].map((label) => completeHeater({ label, clarityNote: '' })),
    '/review',
  );
  await text(page, 'Flush clarity note').first().click();
  const below = await card(page, 'B').boundingBox();
  await field(page, 'Flush clarity note').fill('Milky');
  await expect(button(page, 'Set to Cloudy')).toBeVisible();
  expect(await card(page, 'B').boundingBox()).toEqual(below);
});
