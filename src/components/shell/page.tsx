import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import type { Recovery } from '@/db/storage/types';
import { saveNow } from '@/db/store/disk-actions';
import { recoveryAcknowledged } from '@/db/store/disk-slice';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { Notice } from '../ui/notice';
import { themedStyles } from '../ui/theme';

const RECOVERY_MESSAGES: Record<Recovery, string> = {
  'opened-last-good-copy':
    'A damaged notebook file was set aside. This is the last good copy, so your latest changes may be missing.',
  'started-empty':
    'The notebook file was damaged and has been set aside. There was no good copy, so the notebook starts empty.',
};

function StorageNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const { recovery, failedWrites } = useAppSelector((state) => state.disk);
  return (
    <>
      {recovery && (
        <Notice
          message={RECOVERY_MESSAGES[recovery]}
          action="OK"
          onPress={() => dispatch(recoveryAcknowledged())}
        />
      )}
      {failedWrites > 0 && (
        <Notice
          message="Not saved. Storage may be full; your changes are kept while the app is open."
          action="Retry"
          onPress={() => dispatch(saveNow())}
        />
      )}
    </>
  );
}

interface Props {
  /** The sides that no tab bar keeps clear of the system's bars. */
  edges?: Edge[];
  children: ReactNode;
}

/** The frame of every screen: safe area, room for the keyboard, and any trouble with storage. */
export function Page({ edges, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    // Android is edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView edges={edges} style={styles.frame}>
        <StorageNotices />
        <View role="main" style={styles.sheet}>
          {children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  sheet: { flex: 1, backgroundColor: colors.sheet },
}));
