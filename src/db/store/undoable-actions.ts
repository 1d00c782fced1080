import { withChange, type Heater } from '../heater';
import { changeHeater } from './editor-actions';
import { editorClosed } from './editor-slice';
import { heaterRemoved, heatersRestored, heatersSaved, isStorable } from './notebook-reducer';
import { selectHeaters } from './selectors';
import type { Thunk } from './store';
import { undoEnded, undoOffered, type UndoKind } from './undo-slice';

export const deleteHeater =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const heater = selectHeaters(getState()).find((stored) => stored.id === id);
    if (getState().editor?.id === id) dispatch(editorClosed());
    if (!heater) return;
    dispatch(heaterRemoved(id));
    dispatch(undoOffered({ kind: 'deleted', heaters: [heater] }));
  };

/** A new status changes which typing is valid, so the open editor takes it in as it does a tap. */
const saveStatuses =
  (heaters: Heater[]): Thunk =>
  (dispatch, getState) => {
    dispatch(heatersSaved(heaters));
    const open = heaters.find(({ id }) => id === getState().editor?.id);
    if (open) dispatch(changeHeater(open.id, {}));
  };

/** Files those of the heaters that can be filed. */
export const fileHeaters =
  (ids: string[]): Thunk =>
  (dispatch, getState, { now }) => {
    const wanted = new Set(ids);
    const time = now().toISOString();
    const filed = (heater: Heater): Heater => withChange(heater, { status: 'filed' }, time);
    const heaters = selectHeaters(getState()).filter(
      (heater) =>
        wanted.has(heater.id) && heater.status !== 'filed' && isStorable(filed(heater), heater),
    );
    if (heaters.length === 0) return;
    dispatch(saveStatuses(heaters.map(filed)));
    dispatch(undoOffered({ kind: 'filed', heaters }));
  };

export const undo =
  (kind: UndoKind): Thunk =>
  (dispatch, getState) => {
    const before = getState().undo[kind];
    dispatch(undoEnded(kind));
    if (before.length === 0) return;
    if (kind === 'deleted') return void dispatch(heatersRestored(before));
    // Only the status goes back, so a note typed since filing is kept.
    const statuses = new Map(before.map(({ id, status }) => [id, status]));
    const reopened = selectHeaters(getState()).flatMap((heater) => {
      const status = statuses.get(heater.id);
      return status && heater.status === 'filed' ? [{ ...heater, status }] : [];
    });
    dispatch(saveStatuses(reopened));
  };
