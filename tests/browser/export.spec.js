import { expect, test } from '@playwright/test';
import { version } from '../../package.json';
import {
  button,
  download,
  field,
  launch,
  openRow,
  openTab,
  radio,
  shows,
} from '../support/browser';
import { completeHeater, QUEUE_TEXT, queueHeaters } from '../support/heaters';

for (const [timezoneId, time, day] of [
  ['America/Los_Angeles', '2027-03-01T23:30-08:00', '2027-03-01'],
  ['Europe/Berlin', '2027-03-02T00:30+01:00', '2027-03-02'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the packet has the local day, and a date note stays as typed', async ({ page }) => {
      await page.clock.setFixedTime(time);
      await launch(page, [completeHeater({ checkDateNote: '2026-03-01' })]);
      await openRow(page, 'Basement');
      await expect(field(page, 'Check date note')).toHaveValue('2026-03-01');
      await openTab(page, 'Export');
      const file = await download(page);
      expect(file.name).toBe(`seasonal-flush-packet-${day}.txt`);
      expect(file.text).toContain(`Created ${day}`);
      expect(file.text).toContain('Check date note: 2026-03-01');
    });
  });
}

test('the title and the last format are remembered', async ({ page }) => {
  await launch(page, [completeHeater()], '/settings');
  await field(page, 'Packet title').fill('../Été <b>2027</b>');
  await openTab(page, 'Export');
  await expect(page.getByTestId('export-preview')).toContainText('../Été <b>2027</b>');
  await radio(page, 'Format', 'CSV').click();
  await page.reload();
  expect((await download(page)).name).toMatch(/^ete-b-2027-b-[\d-]+\.csv$/);
});

test('Settings gives the version of this build', async ({ page }) => {
  await launch(page, [], '/settings');
  await shows(page, `Flush Planner, version ${version}`);
});

test('a scope with only Filed heaters says so', async ({ page }) => {
  await launch(page, [completeHeater({ status: 'filed' })], '/export');
  await radio(page, 'Scope', 'Not Filed').click();
  await shows(page, 'Every heater is Filed');
  await expect(button(page, 'Copy')).toBeDisabled();
});

test('a refused copy offers Share, and never says Copied', async ({ page }) => {
  await launch(page, queueHeaters(), '/plan');
  await page.evaluate(() => (navigator.clipboard.writeText = () => Promise.reject(new Error())));
  await button(page, 'Copy queue').click();
  expect((await download(page, 'Share')).text).toBe(QUEUE_TEXT);
  await expect(page.getByText('Copied')).toBeHidden();
});

test('Export says when typing with an error is left out', async ({ page }) => {
  await launch(page, [completeHeater()], '/settings');
  await field(page, 'Packet title').fill('x'.repeat(61));
  await openTab(page, 'Export');
  await expect(page.getByRole('alert')).toContainText('The packet title has typing with an error');
  await button(page, 'Show').click();
  await expect(field(page, 'Packet title')).toHaveValue('x'.repeat(61));
});
