import * as v from 'valibot';
import {
  CHECKLIST_ITEMS,
  CLARITY_NAMES,
  FIELD_NAMES,
  keysOf,
  PRIORITY_NAMES,
  STATUS_NAMES,
} from '../heater';
import { EXPORT_FORMAT_NAMES, type Notebook } from '../notebook';

const FORMAT_VERSION = 1;

// Lengths are the editor's concern: a stored note is never refused for its size.
const heaterSchema = v.object({
  id: v.string(),
  label: v.string(),
  checkDateNote: v.string(),
  locationNote: v.string(),
  clarityNote: v.string(),
  clarityLevel: v.picklist(keysOf(CLARITY_NAMES)),
  valveHoseAction: v.string(),
  followUpNote: v.string(),
  priority: v.picklist(keysOf(PRIORITY_NAMES)),
  checklist: v.object(v.entriesFromList(CHECKLIST_ITEMS, v.boolean())),
  status: v.picklist(keysOf(STATUS_NAMES)),
  createdAt: v.string(),
  updatedAt: v.string(),
  dismissedHints: v.optional(
    v.array(v.object({ key: v.string(), field: v.picklist(keysOf(FIELD_NAMES)) })),
  ),
});

const notebookSchema = v.object({
  heaters: v.pipe(
    v.array(heaterSchema),
    v.check((heaters) => new Set(heaters.map(({ id }) => id)).size === heaters.length),
  ),
  settings: v.object({
    packetTitle: v.string(),
    lastExportFormat: v.picklist(keysOf(EXPORT_FORMAT_NAMES)),
  }),
  /** Only in a browser's record of changes in flight. */
  removedIds: v.optional(v.array(v.string())),
});

const versionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export type Decoded =
  | { kind: 'whole'; notebook: Notebook; removedIds: string[] }
  | { kind: 'newer' }
  | { kind: 'damaged' };

export function encode({ heaters, settings }: Notebook, removedIds?: string[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, settings, heaters, removedIds });
}

export function decode(text: string): Decoded {
  try {
    const json: unknown = JSON.parse(text);
    if (v.parse(versionSchema, json).version > FORMAT_VERSION) return { kind: 'newer' };
    const { removedIds = [], ...notebook } = v.parse(notebookSchema, json);
    return { kind: 'whole', notebook, removedIds };
  } catch {
    return { kind: 'damaged' };
  }
}
