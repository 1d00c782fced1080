import omit from 'lodash/omit';
import {
  holdsOnlyLabel,
  keysOf,
  newHeater,
  storedText,
  textError,
  withChange,
  type Heater,
  type HeaterChange,
  type TextField,
} from '../heater';
import { MAX_HEATERS } from '../notebook';
import { filingRefusal } from '../rules/gaps';
import { isBlank } from '../text';
import { editorChanged, editorOpened } from './editor-slice';
import { heaterRemoved, heatersSaved } from './notebook-reducer';
import { selectHeater, selectHeaters } from './selectors';
import type { Thunk } from './store';
import { viewChanged } from './view-slice';

/** Returns false if the notebook is full. */
export const addHeater =
  (): Thunk<boolean> =>
  (dispatch, getState, { newId, now }) => {
    if (selectHeaters(getState()).length >= MAX_HEATERS) return false;
    // A filter could hide the new heater, which would look as if it had not been saved.
    dispatch(viewChanged({ statusFilter: 'all' }));
    const unstored = newHeater(newId(), now().toISOString());
    dispatch(editorOpened({ id: unstored.id, origin: 'rows', field: 'label', unstored }));
    return true;
  };

/** Stores a heater, or holds a new one in the editor for as long as it has no label. */
export const putHeater =
  (heater: Heater): Thunk =>
  (dispatch, getState) => {
    const { editor } = getState();
    const before = selectHeater(getState(), heater.id);
    if (heater === before) return;
    if (editor?.id === heater.id && !editor.asOpened) dispatch(editorChanged({ asOpened: before }));
    if (editor?.id === heater.id && isBlank(heater.label)) {
      dispatch(editorChanged({ unstored: heater }));
      if (!editor.unstored) dispatch(heaterRemoved(heater.id));
      return;
    }
    dispatch(heatersSaved([heater]));
    if (editor?.id === heater.id && editor.unstored) dispatch(editorChanged({ unstored: null }));
  };

export const typeText =
  (field: TextField, text: string): Thunk =>
  (dispatch, getState, { now }) => {
    const { editor } = getState();
    const heater = editor && selectHeater(getState(), editor.id);
    if (!editor || !heater) return;
    const stored = heater[field];
    const { value: before, longest: soFar } =
      editor.beforeTyping?.field === field ? editor.beforeTyping : { value: stored, longest: '' };
    const longest = stored.length > soFar.length ? stored : soFar;
    dispatch(
      editorChanged({
        typed: { ...editor.typed, [field]: text },
        beforeTyping: { field, value: before, longest },
        atLastPause: editor.atLastPause ?? heater,
      }),
    );
    const error = textError(field, text, heater.status);
    if (error?.cause === 'too-long') return;
    let value = storedText(field, text);
    // A required field that is emptied goes back to what it held, not to the last letter left.
    // A first label that is being retyped stays too, if other details would go with it.
    if (error) value = isBlank(before) && !holdsOnlyLabel(heater) ? longest : before;
    dispatch(putHeater(withChange(heater, { [field]: value }, now().toISOString())));
  };

/** A change made with one tap: a picker, a tick or a fix. */
export const changeHeater =
  (id: string, change: HeaterChange): Thunk =>
  (dispatch, getState, { now }) => {
    const heater = selectHeater(getState(), id);
    if (!heater) return;
    const { editor } = getState();
    const status = change.status ?? heater.status;
    const typed = editor?.id === id ? omit(editor.typed, keysOf(change)) : {};
    // Typing that only the old status forbade is stored along with the new one.
    const nowValid: HeaterChange = {};
    for (const field of keysOf<TextField>(typed)) {
      const text = editor?.typed[field] ?? '';
      if (!textError(field, text, status)) nowValid[field] = storedText(field, text);
    }
    const changed = withChange(heater, { ...nowValid, ...change }, now().toISOString());
    const filingRefused = status === 'filed' && filingRefusal(changed) !== null;
    if (editor?.id === id) {
      // On a phone the text field keeps the focus through a tap, but its spell of typing is over.
      dispatch(editorChanged({ typed, filingRefused, beforeTyping: null, atLastPause: null }));
    }
    if (!filingRefused) dispatch(putHeater(changed));
  };
