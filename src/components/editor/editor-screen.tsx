import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { editorClosed, editorOpened } from '@/db/store/editor-slice';
import { useAppSelector, useAppStore } from '@/db/store/hooks';
import { selectHasUnsavedTyping, selectHeater } from '@/db/store/selectors';
import { NotFoundScreen } from '../shell/dead-ends';
import { Page } from '../shell/page';
import { useLayout } from '../ui/use-layout';
import { Editor } from './editor';
import { isBesideList, pushEditorScreen } from './use-editor-routes';
import { useLeaveEditor } from './use-leave-editor';

/** Keeps this route and the store's open editor in step, whichever of the two changes first. */
function EditorRoute({ linkedId }: { linkedId: string }): ReactElement {
  const store = useAppStore();
  const leave = useLeaveEditor();
  const { split } = useLayout();
  const openId = useAppSelector(({ editor }) =>
    editor && !isBesideList(editor.origin, split) ? editor.id : null,
  );

  const onArrive = useEffectEvent(() => {
    if (openId === linkedId) return;
    const open = (): unknown => store.dispatch(editorOpened({ id: linkedId, origin: 'link' }));
    if (!selectHasUnsavedTyping(store.getState())) return void open();
    // While the question stands, the route goes back to the heater that is being typed.
    leave(() => {
      open();
      pushEditorScreen(linkedId);
    });
  });
  // A swipe or the system's Back removes the screen without asking, so the question comes after.
  const onRemoved = useEffectEvent(() => {
    const { editor } = store.getState();
    if (!editor || isBesideList(editor.origin, split)) return;
    leave(
      () => store.dispatch(editorClosed()),
      () => pushEditorScreen(editor.id),
    );
  });
  useEffect(() => {
    onArrive();
    return () => onRemoved();
  }, []);

  useEffect(() => {
    const { editor } = store.getState();
    if (editor && !isBesideList(editor.origin, split)) router.setParams({ id: editor.id });
    else if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [openId, split, store]);

  return <Page>{openId && <Editor id={openId} ownScreen />}</Page>;
}

export function EditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useAppStore();
  const [exists] = useState(() => selectHeater(store.getState(), id) !== undefined);
  return exists ? <EditorRoute linkedId={id} /> : <NotFoundScreen />;
}
