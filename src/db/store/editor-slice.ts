import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Field, Heater, TextField } from '../heater';
import type { GapField } from '../rules/gaps';
import { notebookErased } from './disk-slice';

export type EditorOrigin = 'rows' | 'plan' | 'review' | 'link';

/** The heaters that "Next missing detail" goes through, and the one field it may be held to. */
export interface Tour {
  ids: string[];
  field: GapField | null;
}

/**
 * The open editor. It lives in the store so that typing outlasts a change of tab, or a rotation
 * that moves the editor to another screen.
 */
export interface EditorState {
  id: string;
  origin: EditorOrigin;
  isNew: boolean;
  /** A new heater, until it has a label and can be stored. */
  unstored: Heater | null;
  /** The heater before its first edit, which holds its place in Rows. */
  asOpened: Heater | null;
  /** What the text fields show, valid or not. */
  typed: Partial<Record<TextField, string>>;
  /** The focused field's stored value before this spell of typing, and its longest since. */
  beforeTyping: { field: TextField; value: string; longest: string } | null;
  /** The heater as of the last pause in typing; hints are read from this. */
  atLastPause: Heater | null;
  /** `request` goes up each time that the editor should move the focus to `field`. */
  focus: { field: Field | null; request: number };
  filingRefused: boolean;
  tour: Tour | null;
  visited: Field[];
}

type Opening = Pick<EditorState, 'id' | 'origin'> & {
  field?: Field;
  unstored?: Heater;
  tour?: Tour | null;
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState: null as EditorState | null,
  reducers: {
    editorOpened(editor, { payload }: PayloadAction<Opening>): EditorState {
      const { id, origin, field = null, unstored = null, tour = null } = payload;
      const kept = editor?.id === id ? editor : null;
      return {
        isNew: unstored !== null,
        unstored,
        asOpened: null,
        typed: {},
        beforeTyping: null,
        atLastPause: null,
        filingRefused: false,
        ...kept,
        id,
        origin,
        tour,
        focus: { field, request: (editor?.focus.request ?? 0) + 1 },
        visited: field ? [field] : [],
      };
    },
    editorClosed: () => null,
    editorChanged: (editor, { payload }: PayloadAction<Partial<EditorState>>) =>
      editor && { ...editor, ...payload },
    focusRequested(editor, { payload: field }: PayloadAction<Field>) {
      if (!editor) return;
      editor.focus = { field, request: editor.focus.request + 1 };
      editor.visited.push(field);
    },
    fieldFocused(editor, { payload: field }: PayloadAction<Field>) {
      if (editor) editor.focus.field = field;
    },
    typingPaused(editor) {
      if (editor) editor.atLastPause = null;
    },
    fieldLeft(editor, { payload: field }: PayloadAction<Field>) {
      if (!editor) return;
      if (editor.focus.field === field) editor.focus.field = null;
      editor.beforeTyping = editor.atLastPause = null;
    },
  },
  extraReducers: (builder) => builder.addCase(notebookErased, () => null),
});

export const {
  editorOpened,
  editorClosed,
  editorChanged,
  focusRequested,
  fieldFocused,
  typingPaused,
  fieldLeft,
} = editorSlice.actions;
