import { useCallback } from 'react';
import { FIELD_NAMES } from '@/db/heater';
import { focusRequested } from '@/db/store/editor-slice';
import { useAppStore } from '@/db/store/hooks';
import { selectHasUnsavedTyping, selectUnsavedFields } from '@/db/store/selectors';
import { listOf } from '@/db/text';
import { useAsk } from '../ui/dialog';

type Leave = (proceed: () => void, onStay?: () => void) => void;

/** Runs `proceed` at once, or asks first if that would drop something that was typed. */
export function useLeaveEditor(): Leave {
  const store = useAppStore();
  const ask = useAsk();
  return useCallback<Leave>(
    (proceed, onStay) => {
      const state = store.getState();
      if (!state.editor || !selectHasUnsavedTyping(state)) return proceed();
      const unsaved = state.editor.unstored ? [] : selectUnsavedFields(state, state.editor.id);
      const names = listOf(unsaved.map((field) => FIELD_NAMES[field].toLowerCase()));
      ask({
        title: names ? 'Discard unsaved typing?' : 'Discard this heater?',
        message: names
          ? `There is an error in the ${names}. Discarding goes back to the last text that could be saved.`
          : 'It cannot be stored until it has a valid label.',
        actions: [{ label: 'Discard', kind: 'danger', onPress: proceed }],
        cancel: {
          label: 'Keep editing',
          onPress() {
            onStay?.();
            // After the dialog has gone, as it hands the focus back when it closes.
            setTimeout(() => store.dispatch(focusRequested(unsaved[0] ?? 'label')));
          },
        },
      });
    },
    [ask, store],
  );
}
