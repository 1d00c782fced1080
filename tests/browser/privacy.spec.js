import { expect, test } from '@playwright/test';
import {
  button,
  field,
  launch,
  openRow,
  openTab,
  radio,
  storedFiles,
  text,
} from '../support/browser';
import { completeHeater } from '../support/heaters';

test('10. No network use', async ({ page, context, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await launch(page, [completeHeater()]);
  await context.setOffline(true);
  for (const tab of ['Plan', 'Review', 'Settings', 'Rows', 'Export']) await openTab(page, tab);
  await button(page, 'Copy').click();
  await expect(text(page, 'Copied packet of 1 heater')).toBeVisible();
  await radio(page, 'Format', 'CSV').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share file').click();
  expect((await download).suggestedFilename()).toMatch(/^seasonal-flush-packet-[\d-]+\.csv$/);
  expect([...origins]).toEqual([baseURL]);
});

test('Delete all data leaves no heater and no file', async ({ page }) => {
  await launch(page, [completeHeater()]);
  await openRow(page, 'Basement');
  await field(page, 'Label').fill('Cellar');
  await openTab(page, 'Settings');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete all data').click();
  await expect(text(page, 'All data deleted')).toBeVisible();
  await page.goto('/');
  await expect(text(page, 'No heaters yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual({});
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});
