import type { Notebook } from '../notebook';

/** The app's own folder. Any call may fail, or be cut short by the app being killed. */
export interface Files {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  /** Replaces `to`, and not in one step: it may be deleted before `from` arrives. */
  move(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** What had to be done about a damaged file. */
export type Recovery = 'opened-last-good-copy' | 'started-empty';

export type LoadResult =
  { kind: 'opened'; notebook: Notebook; recovery: Recovery | null } | { kind: 'newer' };

export interface NotebookStorage {
  /** Rejects if the files cannot be read. `onWait` is called if another browser tab holds the notebook. */
  load(onWait: () => void): Promise<LoadResult>;
  /** Gives up on files that cannot be read. They are set aside before the first save. */
  abandonUnreadable(): void;
  save(notebook: Notebook): Promise<void>;
  erase(): Promise<void>;
}
