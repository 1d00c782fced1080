import { createStore, del, get, keys, set } from 'idb-keyval';
import once from 'lodash/once';
import { withJournal } from './journal';
import { createSafeStorage } from './safe-storage';
import type { Files, NotebookStorage } from './types';

// A reload may start before the old page has let go of the lock.
const LOCK_GRACE_MS = 400;

const database = createStore('flush-planner', 'files');

const files: Files = {
  list: () => keys<string>(database),
  read: async (name) => String(await get(name, database)),
  write: (name, text) => set(name, text, database),
  async move(from, to) {
    await set(to, await get(from, database), database);
    await del(from, database);
  },
  remove: (name) => del(name, database),
};

/** One tab holds the notebook for as long as it lives, so no tab can overwrite another's rows. */
const holdNotebook = once(
  (onWait: () => void) =>
    new Promise<void>((resolve, reject) => {
      const timer = setTimeout(onWait, LOCK_GRACE_MS);
      navigator.locks
        .request('flush-planner', () => {
          clearTimeout(timer);
          resolve();
          return new Promise<never>(() => undefined);
        })
        .catch(reject);
    }),
);

export function createDeviceStorage(): NotebookStorage {
  const storage = createSafeStorage(files);
  const load: NotebookStorage['load'] = async (onWait) => {
    await holdNotebook(onWait);
    return storage.load(onWait);
  };
  return withJournal({ ...storage, load }, () => localStorage);
}
