import type { ReactElement } from 'react';
import { View } from 'react-native';
import { editorClosed } from '@/db/store/editor-slice';
import { goToGap, selectNextGap } from '@/db/store/finding-actions';
import { useAppSelector, useAppStore } from '@/db/store/hooks';
import { Button } from '../ui/button';
import { themedStyles } from '../ui/theme';
import { showToast } from '../ui/toast';
import { useLeaveEditor } from './use-leave-editor';

/** Shown when the editor was opened from Review. */
export function NextGapBar(): ReactElement | null {
  const styles = useStyles();
  const store = useAppStore();
  const leave = useLeaveEditor();
  const touring = useAppSelector(({ editor }) => Boolean(editor?.tour));

  function goOn(): void {
    const state = store.getState();
    const next = selectNextGap(state);
    if (next && next.id === state.editor?.id) return store.dispatch(goToGap(next));
    leave(() => {
      if (next) return store.dispatch(goToGap(next));
      store.dispatch(editorClosed());
      showToast('No more missing details in this list');
    });
  }

  return touring ? (
    <View style={styles.bar}>
      <Button label="Next missing detail" kind="primary" iconAfter="forward" onPress={goOn} />
    </View>
  ) : null;
}

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'flex-end',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
}));
