import { router, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import type { Field } from '@/db/heater';
import { MAX_HEATERS } from '@/db/notebook';
import { addHeater } from '@/db/store/editor-actions';
import { editorOpened, type EditorOrigin, type Tour } from '@/db/store/editor-slice';
import { useAppStore } from '@/db/store/hooks';
import { selectOpenId } from '@/db/store/selectors';
import { withCommas } from '@/db/text';
import { showToast } from '../ui/toast';
import { useLayout } from '../ui/use-layout';
import { useLeaveEditor } from './use-leave-editor';

/** Rows and Review show the editor beside their list when it fits; all else is a screen. */
export function isBesideList(origin: EditorOrigin, split: boolean): boolean {
  return split && (origin === 'rows' || origin === 'review');
}

export function pushEditorScreen(id: string): void {
  router.navigate({ pathname: '/heater/[id]', params: { id } });
}

export function showEditorsTab(origin: EditorOrigin): void {
  router.navigate(origin === 'review' ? '/review' : '/');
}

interface EditorRoutes {
  open: (id: string, field?: Field, tour?: Tour) => void;
  add: () => void;
}

/** How a tab opens the editor. It also moves an open editor to a screen if the window narrows. */
export function useEditorRoutes(origin: EditorOrigin): EditorRoutes {
  const store = useAppStore();
  const leave = useLeaveEditor();
  const focused = useIsFocused();
  const beside = isBesideList(origin, useLayout().split);

  const show = useCallback(() => {
    const id = selectOpenId(store.getState(), origin);
    if (!beside && id) pushEditorScreen(id);
  }, [beside, origin, store]);

  const showIfInFront = useEffectEvent(() => focused && show());
  useEffect(() => void showIfInFront(), [beside]);

  // Typing that is to be kept may be in another tab's editor.
  const returnToTyping = useCallback(() => {
    const kept = store.getState().editor?.origin;
    if (kept && kept !== origin) showEditorsTab(kept);
  }, [origin, store]);

  const open = useCallback<EditorRoutes['open']>(
    (id, field, tour) => {
      const proceed = (): void => {
        store.dispatch(editorOpened({ id, origin, field, tour }));
        show();
      };
      if (store.getState().editor?.id === id) proceed();
      else leave(proceed, returnToTyping);
    },
    [leave, origin, returnToTyping, show, store],
  );

  function add(): void {
    leave(() => {
      if (store.dispatch(addHeater())) show();
      else showToast(`The notebook is full: it holds up to ${withCommas(MAX_HEATERS)} heaters`);
    }, returnToTyping);
  }

  return { open, add };
}
