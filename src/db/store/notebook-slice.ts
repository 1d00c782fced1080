import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { TEXT_FIELDS, textError, type Heater } from '../heater';
import { EMPTY_NOTEBOOK, type Notebook, type Settings } from '../notebook';
import { filingRefusal } from '../rules/gaps';
import { notebookErased, notebookOpened } from './disk-slice';

/** The one guard that every write of a heater passes: the picker, Review, typing and fixes. */
export function isStorable(heater: Heater, stored?: Heater): boolean {
  if (heater.status === 'filed' && filingRefusal(heater)) return false;
  return TEXT_FIELDS.every(
    (field) => heater[field] === stored?.[field] || !textError(field, heater[field], heater.status),
  );
}

// Reducers build on the plain state: walking Immer's draft would wrap every row in a proxy.
const plain = (draft: Notebook): Notebook => original(draft) ?? draft;

export const notebookSlice = createSlice({
  name: 'notebook',
  initialState: EMPTY_NOTEBOOK,
  reducers: {
    /** Adds each heater, or replaces the one with its id. */
    heatersSaved(draft, { payload }: PayloadAction<Heater[]>) {
      const notebook = plain(draft);
      const incoming = new Map(payload.map((heater) => [heater.id, heater]));
      const kept = notebook.heaters.map((stored) => {
        const heater = incoming.get(stored.id);
        if (!heater) return stored;
        incoming.delete(stored.id);
        return isStorable(heater, stored) ? heater : stored;
      });
      for (const heater of incoming.values()) if (isStorable(heater)) kept.push(heater);
      return { ...notebook, heaters: kept };
    },
    heatersRestored(draft, { payload }: PayloadAction<Heater[]>) {
      const notebook = plain(draft);
      return { ...notebook, heaters: [...notebook.heaters, ...payload] };
    },
    heaterRemoved(draft, { payload: id }: PayloadAction<string>) {
      const notebook = plain(draft);
      return { ...notebook, heaters: notebook.heaters.filter((heater) => heater.id !== id) };
    },
    settingsChanged(notebook, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(notebook.settings, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(notebookOpened, (_, { payload }) => payload.notebook)
      .addCase(notebookErased, () => EMPTY_NOTEBOOK),
});

export const { heatersSaved, heatersRestored, heaterRemoved, settingsChanged } =
  notebookSlice.actions;
