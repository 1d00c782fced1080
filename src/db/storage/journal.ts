import type { Heater } from '../heater';
import { EMPTY_NOTEBOOK, type Notebook } from '../notebook';
import { decode, encode } from './document';
import type { NotebookStorage } from './types';

const JOURNAL_KEY = 'flush-planner.unsaved';

type SyncStore = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

const byId = (heaters: Heater[]): Map<string, Heater> =>
  new Map(heaters.map((heater) => [heater.id, heater]));

/**
 * A closing page does not wait for IndexedDB, and localStorage is too small for a large
 * notebook. So each save first notes just the changed rows in localStorage, synchronously,
 * and loading replays any note that a finished save did not clear.
 */
export function withJournal(storage: NotebookStorage, journal: () => SyncStore): NotebookStorage {
  let latest = EMPTY_NOTEBOOK;
  const unsavedIds = new Set<string>();

  function note(notebook: Notebook): void {
    const before = byId(latest.heaters);
    for (const heater of notebook.heaters) {
      if (before.get(heater.id) !== heater) unsavedIds.add(heater.id);
      before.delete(heater.id);
    }
    for (const id of before.keys()) unsavedIds.add(id);
    latest = notebook;
    const changed = byId(notebook.heaters.filter(({ id }) => unsavedIds.has(id)));
    const removedIds = [...unsavedIds].filter((id) => !changed.has(id));
    try {
      journal().setItem(
        JOURNAL_KEY,
        encode({ ...notebook, heaters: [...changed.values()] }, removedIds),
      );
    } catch {
      // The save itself may still succeed, and it reports its own failure.
    }
  }

  function clear(): void {
    journal().removeItem(JOURNAL_KEY);
    unsavedIds.clear();
  }

  return {
    abandonUnreadable: storage.abandonUnreadable,
    async load(onWait) {
      const result = await storage.load(onWait);
      if (result.kind !== 'opened') return result;
      latest = result.notebook;
      const text = journal().getItem(JOURNAL_KEY);
      if (text === null) return result;
      const changes = decode(text);
      if (changes.kind === 'newer') return changes;
      if (changes.kind === 'damaged') return result;
      const heaters = byId([...latest.heaters, ...changes.notebook.heaters]);
      for (const id of changes.removedIds) heaters.delete(id);
      const notebook = { heaters: [...heaters.values()], settings: changes.notebook.settings };
      // The note stays until this save, or a later one, has finished.
      this.save(notebook).catch(() => undefined);
      return { ...result, notebook };
    },
    async save(notebook) {
      note(notebook);
      await storage.save(notebook);
      if (latest === notebook) clear();
    },
    async erase() {
      clear();
      await storage.erase();
      latest = EMPTY_NOTEBOOK;
    },
  };
}
