import * as z from 'zod/mini';
import {
  CHECKLIST_ITEMS,
  CLARITY_NAMES,
  FIELD_NAMES,
  keysOf,
  PRIORITY_NAMES,
  STATUS_NAMES,
} from '../heater';
import { EXPORT_FORMAT_NAMES, type Notebook } from '../notebook';

export const FORMAT_VERSION = 1;

// Lengths are the editor's concern: a stored note is never refused for its size.
const heaterSchema = z.object({
  id: z.string(),
  label: z.string(),
  checkDateNote: z.string(),
  locationNote: z.string(),
  clarityNote: z.string(),
  clarityLevel: z.enum(keysOf(CLARITY_NAMES)),
  valveHoseAction: z.string(),
  followUpNote: z.string(),
  priority: z.enum(keysOf(PRIORITY_NAMES)),
  checklist: z.record(z.enum(CHECKLIST_ITEMS), z.boolean()),
  status: z.enum(keysOf(STATUS_NAMES)),
  createdAt: z.string(),
  updatedAt: z.string(),
  dismissedHints: z.optional(
    z.array(z.object({ key: z.string(), field: z.enum(keysOf(FIELD_NAMES)) })),
  ),
});

const notebookSchema = z.object({
  heaters: z
    .array(heaterSchema)
    .check(z.refine((heaters) => new Set(heaters.map(({ id }) => id)).size === heaters.length)),
  settings: z.object({
    packetTitle: z.string(),
    lastExportFormat: z.enum(keysOf(EXPORT_FORMAT_NAMES)),
  }),
  /** Only in a browser's record of changes in flight. */
  removedIds: z.optional(z.array(z.string())),
});

const versionSchema = z.object({ version: z.int().check(z.positive()) });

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
    if (versionSchema.parse(json).version > FORMAT_VERSION) return { kind: 'newer' };
    const { removedIds = [], ...notebook } = notebookSchema.parse(json);
    return { kind: 'whole', notebook, removedIds };
  } catch {
    return { kind: 'damaged' };
  }
}
