import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/db/store/hooks';
import { selectHasUnsavedTyping } from '@/db/store/selectors';
import { showEditorsTab } from '../editor/use-editor-routes';
import { Notice } from '../ui/notice';

/** Typing with an error outlasts a change of tab, but it is in no export. */
export function UnsavedNotice(): ReactElement | null {
  const origin = useAppSelector((state) => selectHasUnsavedTyping(state) && state.editor?.origin);
  const titleUnsaved = useAppSelector(
    ({ view, notebook }) =>
      view.typedTitle !== null && view.typedTitle !== notebook.settings.packetTitle,
  );
  if (!origin && !titleUnsaved) return null;
  return (
    <Notice
      message={`${origin ? 'The open heater' : 'The packet title'} has typing with an error, which this export leaves out.`}
      action="Show"
      onPress={() => (origin ? showEditorsTab(origin) : router.navigate('/settings'))}
    />
  );
}
