import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Heater } from '../heater';
import { notebookErased } from './disk-slice';

export const UNDO_MS = 5000;

export type UndoKind = 'deleted' | 'filed';

/** Each list holds the heaters as they were before. */
const initialState: Record<UndoKind, Heater[]> = { deleted: [], filed: [] };

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    undoOffered(undo, { payload }: PayloadAction<{ kind: UndoKind; heaters: Heater[] }>) {
      undo[payload.kind] = undo[payload.kind].concat(payload.heaters);
    },
    undoEnded(undo, { payload: kind }: PayloadAction<UndoKind>) {
      undo[kind] = [];
    },
  },
  extraReducers: (builder) => builder.addCase(notebookErased, () => initialState),
});

export const { undoOffered, undoEnded } = undoSlice.actions;
