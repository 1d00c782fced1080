import { readFileSync } from 'node:fs';
import { bareHeater } from '../../../tests/support/heaters';
import { memoryFiles } from '../../../tests/support/memory-files';
import { EMPTY_NOTEBOOK } from '../notebook';
import { decode, encode } from './document';
import { createSafeStorage, MAIN, PREVIOUS } from './safe-storage';

const notebookOf = (label) => ({ ...EMPTY_NOTEBOOK, heaters: [bareHeater({ label })] });
const [OLDER, OLD, NEW] = ['Older', 'Old', 'New'].map(notebookOf);

/** Storage over `disk` that is killed once it has taken `budget.steps` steps. */
const storageOn = (disk, budget = { steps: Infinity }) =>
  createSafeStorage(
    memoryFiles(disk, () => {
      if (budget.steps-- <= 0) throw new Error('Killed');
    }),
  );

test('a kill at any step of a save, and of the recovery after it, leaves a whole notebook', async () => {
  for (let saveSteps = 0, saved = false; !saved; saveSteps++) {
    for (let loadSteps = 0, loaded = false; !loaded; loadSteps++) {
      const disk = { [MAIN]: encode(OLD), [PREVIOUS]: encode(OLDER) };
      saved = await storageOn(disk, { steps: saveSteps })
        .save(NEW)
        .then(
          () => true,
          () => false,
        );
      const budget = { steps: loadSteps };
      await storageOn(disk, budget)
        .load()
        .catch(() => undefined);
      loaded = budget.steps >= 0;
      const { notebook } = await storageOn(disk).load();
      expect(saved ? [NEW] : [OLD, NEW]).toContainEqual(notebook);
    }
  }
});

test('a damaged file is kept aside and the last good copy opens', async () => {
  const disk = { [MAIN]: '{"vers', [PREVIOUS]: encode(OLD) };
  expect(await storageOn(disk).load()).toMatchObject({
    notebook: OLD,
    recovery: 'opened-last-good-copy',
  });
  expect(disk['notebook.set-aside-1.json']).toBe('{"vers');
});

test('a power cut that empties every recent file leaves an older copy', async () => {
  const disk = { [MAIN]: encode(OLD) };
  const storage = storageOn(disk);
  await storage.load();
  for (let saves = 0; saves < 5; saves++) await storage.save(NEW);
  for (const name of Object.keys(disk)) if (disk[name] === encode(NEW)) disk[name] = '';
  expect((await storageOn(disk).load()).notebook).toEqual(OLD);
});

test('a newer format is left as it is', async () => {
  const disk = { [MAIN]: '{"version":2}' };
  expect(await storageOn(disk).load()).toEqual({ kind: 'newer' });
  expect(disk).toEqual({ [MAIN]: '{"version":2}' });
});

test('the fixture of format 1 opens whole', () => {
  const text = readFileSync('tests/fixtures/notebook-v1.json', 'utf8');
  const { heaters, settings } = JSON.parse(text);
  expect(decode(text).notebook).toEqual({ heaters, settings });
});
