import { EMPTY_NOTEBOOK, type Notebook } from '../notebook';
import { decode, encode } from './document';
import type { Files, LoadResult, NotebookStorage } from './types';

export const MAIN = 'notebook.json';
const TEMPORARY = 'notebook.next.json';
export const PREVIOUS = 'notebook.previous.json';
// Nothing forces a write to disk, so a power cut can empty every file of the last few seconds.
const SETTLED = 'notebook.settled.json';
const SETTLING_MS = 60_000;
const NEWEST_FIRST = [TEMPORARY, MAIN, PREVIOUS, SETTLED];

function unusedAsideName(taken: string[]): string {
  for (let number = 1; ; number++) {
    const name = `notebook.set-aside-${number}.json`;
    if (!taken.includes(name)) return name;
  }
}

/** Saves and loads so that no step ever writes over the only good copy. */
export function createSafeStorage(files: Files): NotebookStorage {
  let toSetAside: string[] = [];
  let temporaryIsWhole = false;
  const writtenAt = { main: 0, previous: 0 };
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function retireMain(names: string[]): Promise<void> {
    if (names.includes(PREVIOUS) && Date.now() - writtenAt.previous > SETTLING_MS) {
      await files.move(PREVIOUS, SETTLED);
    }
    await files.move(MAIN, PREVIOUS);
    writtenAt.previous = writtenAt.main;
  }

  async function finishPendingMoves(): Promise<void> {
    for (const name of toSetAside) {
      const names = await files.list();
      if (names.includes(name)) await files.move(name, unusedAsideName(names));
    }
    toSetAside = [];
    if (!temporaryIsWhole) return;
    const names = await files.list();
    if (names.includes(TEMPORARY)) {
      if (names.includes(MAIN)) await retireMain(names);
      await files.move(TEMPORARY, MAIN);
      writtenAt.main = Date.now();
    }
    temporaryIsWhole = false;
  }

  async function load(): Promise<LoadResult> {
    const names = await files.list();
    const damaged: string[] = [];
    let found: { name: string; notebook: Notebook } | undefined;
    for (const name of NEWEST_FIRST.filter((copy) => names.includes(copy))) {
      // Main is checked even behind a whole temporary file, as it is about to become the backup.
      if (found && name !== MAIN) break;
      const copy = decode(await files.read(name));
      if (copy.kind === 'newer') return copy;
      if (copy.kind === 'damaged') damaged.push(name);
      else found ??= { name, notebook: copy.notebook };
    }
    toSetAside = damaged;
    temporaryIsWhole = found?.name === TEMPORARY;
    // If tidying fails the notebook still opens: the next save tries again before it writes.
    await finishPendingMoves().catch(() => undefined);
    const recovery = found ? 'opened-last-good-copy' : 'started-empty';
    return {
      kind: 'opened',
      notebook: found?.notebook ?? EMPTY_NOTEBOOK,
      recovery: damaged.length > 0 ? recovery : null,
    };
  }

  async function save(notebook: Notebook): Promise<void> {
    await finishPendingMoves();
    await files.write(TEMPORARY, encode(notebook));
    temporaryIsWhole = true;
    await finishPendingMoves();
  }

  async function erase(): Promise<void> {
    // The newest whole copy goes last, so being cut short never brings back an older notebook.
    const order = temporaryIsWhole ? [PREVIOUS, MAIN, TEMPORARY] : [TEMPORARY, PREVIOUS, MAIN];
    const names = (await files.list()).sort((a, b) => order.indexOf(a) - order.indexOf(b));
    for (const name of names) await files.remove(name);
    toSetAside = [];
    temporaryIsWhole = false;
  }

  return {
    load: () => inTurn(load),
    abandonUnreadable() {
      toSetAside = NEWEST_FIRST;
    },
    save: (notebook) => inTurn(() => save(notebook)),
    erase: () => inTurn(erase),
  };
}
