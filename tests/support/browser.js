import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { documentOf } from './heaters';

/** Writes `files` into the app's IndexedDB store, and returns all that the store holds. */
export function storedFiles(page, files = {}) {
  return page.evaluate(async (written) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opening = indexedDB.open('flush-planner');
    opening.onupgradeneeded = () => opening.result.createObjectStore('files');
    const transaction = (await result(opening)).transaction('files', 'readwrite');
    const store = transaction.objectStore('files');
    for (const [name, text] of Object.entries(written)) store.put(text, name);
    const [names, texts] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return Object.fromEntries(names.result.map((name, index) => [name, texts.result[index]]));
  }, files);
}

export async function launchWithFiles(page, files, path = '/') {
  // Any page of the same origin that does not start the app.
  await page.goto('/metadata.json');
  await storedFiles(page, files);
  await page.goto(path);
}

export async function launch(page, heaters = [], path = '/') {
  await launchWithFiles(
    page,
    heaters.length > 0 ? { 'notebook.json': documentOf(heaters) } : {},
    path,
  );
  await page.getByRole('main').waitFor();
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });
export const rows = (page) => page.getByTestId('heater-row').filter({ visible: true });
export const radio = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });

export const checkbox = (page, name) => page.getByRole('checkbox', { name });
export const shows = (scope, words) => expect(text(scope, words).first()).toBeVisible();
export const isNarrow = (page) => page.viewportSize().width < 760;

/** Leaves the editor, if it has a screen of its own. */
export async function backToList(page) {
  if (await button(page, 'Back').isVisible()) await button(page, 'Back').click();
}

export async function openTab(page, name) {
  await backToList(page);
  await page.getByRole('tab', { name }).click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
}

export async function openRow(page, label) {
  await backToList(page);
  await rows(page).getByText(label, { exact: true }).click();
  await field(page, 'Label').waitFor();
}

export async function addHeater(page, label) {
  await backToList(page);
  await button(page, 'Add heater').click();
  await field(page, 'Label').fill(label);
}

export const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

export const closeEditor = (page) => button(page, isNarrow(page) ? 'Back' : 'Close editor').click();

/** The heaters in the saved document, once the app has written `words` to it. */
export async function savedHeaters(page, words) {
  let saved;
  const read = async () => (saved = (await storedFiles(page))['notebook.json'] ?? '');
  await expect.poll(read).toContain(words);
  return JSON.parse(saved).heaters;
}

/** Stops the page's timers, so that a slow machine cannot outlast Undo or a pending save. */
export async function holdTime(page) {
  await page.clock.pauseAt(Date.now() + 60_000);
}

export async function restart(page) {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Rows', level: 1 }).waitFor();
}

export async function download(page, name = 'Share file') {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  const file = await started;
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

export const listedLabels = (page) =>
  rows(page)
    .getByRole('button', { name: /^Menu for / })
    .evaluateAll((menus) => menus.map((menu) => menu.ariaLabel.replace('Menu for ', '')));

export async function deleteByMenu(page, label) {
  await button(page, `Menu for ${label}`).click();
  await button(page, 'Delete').click();
  await shows(page, `Delete “${label}”?`);
  await button(page, 'Delete').click();
}
