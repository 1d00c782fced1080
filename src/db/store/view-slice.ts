import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Status } from '../heater';
import type { GapField } from '../rules/gaps';
import { notebookErased } from './disk-slice';

export type RowSort = 'score' | 'label' | 'edited';

/** Choices that outlast a change of tab but not a restart. */
interface ViewState {
  sort: RowSort;
  statusFilter: Status | 'all';
  reviewFilter: GapField | 'all';
  exportScope: 'all' | 'unfiled';
  /** What the packet title field shows, valid or not. */
  typedTitle: string | null;
}

const initialState: ViewState = {
  sort: 'score',
  statusFilter: 'all',
  reviewFilter: 'all',
  exportScope: 'all',
  typedTitle: null,
};

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    viewChanged: (view, { payload }: PayloadAction<Partial<ViewState>>) => ({
      ...view,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(notebookErased, () => initialState),
});

export const { viewChanged } = viewSlice.actions;
