import type { GapField } from '../rules/gaps';
import { gapsIn } from '../rules/review';
import { localDay } from '../text';
import { assessed, findingsOf, hintFindingsOf } from './derived';
import { changeHeater, putHeater } from './editor-actions';
import { editorChanged, editorOpened, focusRequested } from './editor-slice';
import { selectHeater, selectUnsavedFields } from './selectors';
import type { RootState, Thunk } from './store';

/** The fix is worked out again from the heater as it is now, so it can never undo later typing. */
export const applyFix =
  (id: string, findingId: string): Thunk =>
  (dispatch, getState, { now }) => {
    const heater = selectHeater(getState(), id);
    if (!heater) return;
    const finding = findingsOf(heater).find((candidate) => candidate.id === findingId);
    const change = finding?.fix?.change?.(localDay(now()));
    if (!finding || !change) return;
    // Text that is too long is only in its field, where a fix would write over it.
    if (selectUnsavedFields(getState(), id).some((field) => field in change)) {
      dispatch(focusRequested(finding.field));
    } else {
      dispatch(changeHeater(id, change));
    }
  };

export const dismissHint =
  (id: string, findingId: string): Thunk =>
  (dispatch, getState) => {
    const heater = selectHeater(getState(), id);
    const hint = heater && hintFindingsOf(heater).find((finding) => finding.id === findingId);
    if (!heater || !hint) return;
    if (getState().editor?.id === id) dispatch(editorChanged({ atLastPause: null }));
    const dismissedHints = [...(heater.dismissedHints ?? []), ...hint.dismissal];
    dispatch(putHeater({ ...heater, dismissedHints }));
  };

/** This heater's next unvisited gap, or else the first gap of a later one, wrapping round. */
export function selectNextGap(state: RootState): { id: string; field: GapField } | null {
  const { editor } = state;
  if (!editor?.tour) return null;
  const { ids, field: only } = editor.tour;
  const gapFields = (id: string): GapField[] => {
    const heater = selectHeater(state, id);
    return heater ? gapsIn(assessed(heater), only).map((gap) => gap.field) : [];
  };
  const unvisited = gapFields(editor.id).find((field) => !editor.visited.includes(field));
  if (unvisited) return { id: editor.id, field: unvisited };
  const after = ids.indexOf(editor.id) + 1;
  for (const id of [...ids.slice(after), ...ids.slice(0, after)]) {
    const [field] = gapFields(id);
    if (field) return { id, field };
  }
  return null;
}

export const goToGap =
  ({ id, field }: { id: string; field: GapField }): Thunk =>
  (dispatch, getState) => {
    const { editor } = getState();
    if (!editor) return;
    const staysOnRound = id === editor.id && !editor.visited.includes(field);
    dispatch(
      staysOnRound
        ? focusRequested(field)
        : editorOpened({ id, field, origin: editor.origin, tour: editor.tour }),
    );
  };
