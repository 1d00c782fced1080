import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { TEXT_FIELDS, textError, type Heater } from '../heater';
import { EMPTY_NOTEBOOK, type Notebook, type Settings } from '../notebook';
import { filingRefusal } from '../rules/gaps';
import { notebookErased, notebookOpened } from './disk-slice';
import { positionOf } from './positions';

/** Adds each heater, or replaces the one with its id. */
export const heatersSaved = createAction<Heater[]>('notebook/heatersSaved');
export const heatersRestored = createAction<Heater[]>('notebook/heatersRestored');
export const heaterRemoved = createAction<string>('notebook/heaterRemoved');
export const settingsChanged = createAction<Partial<Settings>>('notebook/settingsChanged');

/** The one guard that every write of a heater passes: the picker, Review, typing and fixes. */
export function isStorable(heater: Heater, stored?: Heater): boolean {
  if (heater.status === 'filed' && filingRefusal(heater)) return false;
  return TEXT_FIELDS.every(
    (field) => heater[field] === stored?.[field] || !textError(field, heater[field], heater.status),
  );
}

function withSaved(stored: Heater[], incoming: Heater[]): Heater[] {
  const heaters = stored.slice();
  for (const heater of incoming) {
    const position = positionOf(stored, heater.id);
    if (isStorable(heater, stored[position]))
      heaters[position < 0 ? heaters.length : position] = heater;
  }
  return heaters;
}

/** Not a slice, because Immer would walk and freeze every row on every keystroke. */
export function notebookReducer(notebook = EMPTY_NOTEBOOK, action: UnknownAction): Notebook {
  const { heaters, settings } = notebook;
  if (heatersSaved.match(action)) return { settings, heaters: withSaved(heaters, action.payload) };
  if (heatersRestored.match(action)) return { settings, heaters: [...heaters, ...action.payload] };
  if (heaterRemoved.match(action)) {
    return { settings, heaters: heaters.filter(({ id }) => id !== action.payload) };
  }
  if (settingsChanged.match(action)) {
    return { heaters, settings: { ...settings, ...action.payload } };
  }
  if (notebookOpened.match(action)) return action.payload.notebook;
  return notebookErased.match(action) ? EMPTY_NOTEBOOK : notebook;
}
