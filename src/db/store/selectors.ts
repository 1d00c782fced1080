import { lruMemoize } from '@reduxjs/toolkit';
import { holdsOnlyLabel, keysOf, textError, type Heater, type TextField } from '../heater';
import { isBlank } from '../text';
import { labelKeyOf } from './derived';
import type { EditorOrigin } from './editor-slice';
import { sameButForRow } from './equality';
import { positionOf } from './positions';
import type { RootState } from './store';

export const selectHeaters = (state: RootState): Heater[] => state.notebook.heaters;

/** A stored heater, or the editor's new one. */
export function selectHeater({ editor, notebook }: RootState, id: string): Heater | undefined {
  if (editor?.unstored?.id === id) return editor.unstored;
  return notebook.heaters[positionOf(notebook.heaters, id)];
}

/** The heater whose editor was opened from this tab. */
export const selectOpenId = ({ editor }: RootState, origin: EditorOrigin): string | undefined =>
  editor?.origin === origin ? editor.id : undefined;

type LabelSearch = { heater: Heater; heaters: Heater[] };

// Typing in a note does not search the labels again.
const findDuplicate = lruMemoize(
  ({ heater, heaters }: LabelSearch) => {
    const key = labelKeyOf(heater);
    return heaters.find((other) => other.id !== heater.id && labelKeyOf(other) === key);
  },
  (a: LabelSearch, b: LabelSearch) =>
    a.heater.id === b.heater.id &&
    a.heater.label === b.heater.label &&
    sameButForRow(a.heaters, b.heaters, a.heater.id),
);

export function selectDuplicate(state: RootState, heater: Heater): Heater | undefined {
  return findDuplicate({ heater, heaters: selectHeaters(state) });
}

/** Fields of this heater that hold text which could not be stored. */
export function selectUnsavedFields(state: RootState, id: string): TextField[] {
  const { editor } = state;
  const heater = selectHeater(state, id);
  if (editor?.id !== id || !heater) return [];
  return keysOf(editor.typed).filter((field) => {
    const text = editor.typed[field] ?? '';
    return textError(field, text, heater.status) && !(isBlank(text) && isBlank(heater[field]));
  });
}

/** Whether closing the editor would drop something that the user entered. */
export function selectHasUnsavedTyping(state: RootState): boolean {
  const { editor } = state;
  if (!editor) return false;
  if (selectUnsavedFields(state, editor.id).length > 0) return true;
  return editor.unstored !== null && !holdsOnlyLabel(editor.unstored);
}
