import isEqual from 'lodash/isEqual';
import { countOf, fold, isBlank, lengthOf, oneLine } from './text';

export const PRIORITY_NAMES = { low: 'Low', medium: 'Medium', high: 'High' } as const;
export const CLARITY_NAMES = {
  clear: 'Clear',
  cloudy: 'Cloudy',
  gritty: 'Gritty',
  unknown: 'Unknown',
} as const;
export const STATUS_NAMES = {
  draft: 'Draft',
  planned: 'Planned',
  flushed: 'Flushed',
  filed: 'Filed',
} as const;
export const CHECKLIST_NAMES = {
  powerOff: 'Power or gas set off or to vacation',
  supplyClosed: 'Cold supply closed',
  hoseRouted: 'Hose attached and routed',
  valveChecked: 'Drain valve checked',
  areaProtected: 'Area protected',
} as const;
export const FIELD_NAMES = {
  label: 'Label',
  checkDateNote: 'Check date note',
  locationNote: 'Location note',
  clarityNote: 'Flush clarity note',
  clarityLevel: 'Clarity level',
  valveHoseAction: 'Valve or hose action',
  followUpNote: 'Follow-up note',
  priority: 'Priority',
  checklist: 'Readiness checklist',
  status: 'Status',
} as const;
export const TEXT_LIMITS = {
  label: 60,
  checkDateNote: 80,
  locationNote: 80,
  clarityNote: 280,
  valveHoseAction: 280,
  followUpNote: 280,
} as const;

export type Priority = keyof typeof PRIORITY_NAMES;
export type ClarityLevel = keyof typeof CLARITY_NAMES;
export type Status = keyof typeof STATUS_NAMES;
export type ChecklistItem = keyof typeof CHECKLIST_NAMES;
export type Checklist = Record<ChecklistItem, boolean>;
export type Field = keyof typeof FIELD_NAMES;
export type TextField = keyof typeof TEXT_LIMITS;

export interface DismissedHint {
  key: string;
  /** Changing this field brings the hint back. */
  field: Field;
}

export interface Heater extends Record<TextField, string> {
  id: string;
  clarityLevel: ClarityLevel;
  priority: Priority;
  checklist: Checklist;
  status: Status;
  createdAt: string;
  updatedAt: string;
  dismissedHints?: DismissedHint[];
}

export type HeaterChange = Partial<Pick<Heater, Field>>;

export function keysOf<Key extends string>(names: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(names) as Key[];
}

export const CHECKLIST_ITEMS = keysOf(CHECKLIST_NAMES);
export const TEXT_FIELDS = keysOf(TEXT_LIMITS);

/** A heater cannot be Filed while one of these is empty. */
export const NEEDED_TO_FILE = ['label', 'clarityNote', 'valveHoseAction'] as const;

export const isNeededToFile = (field: Field): boolean =>
  NEEDED_TO_FILE.some((needed) => needed === field);

export function newHeater(id: string, now: string): Heater {
  return {
    id,
    label: '',
    checkDateNote: '',
    locationNote: '',
    clarityNote: '',
    clarityLevel: 'unknown',
    valveHoseAction: '',
    followUpNote: '',
    priority: 'medium',
    checklist: {
      powerOff: false,
      supplyClosed: false,
      hoseRouted: false,
      valveChecked: false,
      areaProtected: false,
    },
    status: 'draft',
    createdAt: now,
    updatedAt: now,
    dismissedHints: [],
  };
}

export function holdsOnlyLabel(heater: Heater): boolean {
  const { id, label, createdAt, updatedAt } = heater;
  return isEqual(heater, { ...newHeater(id, createdAt), label, updatedAt });
}

/** The heater after an edit; the same object if the edit changes nothing. */
export function withChange(heater: Heater, change: HeaterChange, now: string): Heater {
  const changed = keysOf<Field>(change).filter((field) => change[field] !== heater[field]);
  if (changed.length === 0) return heater;
  const dismissedHints = (heater.dismissedHints ?? []).filter(
    ({ field }) => !changed.includes(field),
  );
  return { ...heater, ...change, dismissedHints, updatedAt: now };
}

export function storedText(field: TextField, typed: string): string {
  return field === 'label' ? typed.trim() : typed;
}

/** Labels with the same key are duplicates. */
export function labelKey(label: string): string {
  return fold(label).replace(/\s+/g, '');
}

export function displayLabel(heater: Heater): string {
  return isBlank(heater.label) ? 'New heater' : oneLine(heater.label);
}

export function lengthError(text: string, limit: number): string | null {
  const excess = lengthOf(text) - limit;
  return excess > 0 ? `${countOf(excess, 'character')} too many. The limit is ${limit}.` : null;
}

export interface TextError {
  cause: 'too-long' | 'no-label' | 'needed-while-filed';
  message: string;
}

export function textError(field: TextField, typed: string, status: Status): TextError | null {
  const tooLong = lengthError(storedText(field, typed), TEXT_LIMITS[field]);
  if (tooLong) return { cause: 'too-long', message: tooLong };
  if (!isBlank(typed)) return null;
  if (field === 'label') return { cause: 'no-label', message: 'Enter a label for this heater.' };
  return status === 'filed' && isNeededToFile(field)
    ? { cause: 'needed-while-filed', message: 'A filed record needs this note.' }
    : null;
}
