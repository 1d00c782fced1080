import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { displayLabel, type Heater } from '@/db/heater';
import { assessed } from '@/db/store/derived';
import { editorClosed } from '@/db/store/editor-slice';
import { useAppSelector, useAppStore } from '@/db/store/hooks';
import { countOf } from '@/db/text';
import { BandChip } from '../heater/band-chip';
import { ScoreBadge } from '../heater/score-badge';
import { useConfirmDelete } from '../heater/use-confirm-delete';
import { useFindings } from '../heater/use-findings';
import { useHeaterOutline } from '../heater/use-heater-outline';
import { IconButton } from '../ui/button';
import { moveFocusTo } from '../ui/focus';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useLeaveEditor } from './use-leave-editor';

function ReasonsLink({ heater, onPress }: { heater: Heater; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const findings = useFindings(heater.id);
  const hints = findings.filter(({ tier }) => tier === 'hint').length;
  const gaps = findings.length - hints;
  const counts = [gaps > 0 && `${gaps} missing`, hints > 0 && countOf(hints, 'hint')];
  return (
    <Touchable onPress={onPress} style={styles.reasons}>
      <Text variant="smallStrong" tone="action" style={styles.shrink}>
        {[`Why ${assessed(heater).assessment.score}?`, ...counts.filter(Boolean)].join(' · ')}
      </Text>
      <Icon name="below" tone="action" size={18} />
    </Touchable>
  );
}

interface Props {
  id: string;
  ownScreen: boolean;
  /** Set where the reasons are out of sight below the form. */
  onShowReasons?: () => void;
}

export function EditorHeader({ id, ownScreen, onShowReasons }: Props): ReactElement | null {
  const styles = useStyles();
  const store = useAppStore();
  const leave = useLeaveEditor();
  const confirmDelete = useConfirmDelete();
  const heater = useHeaterOutline(id);
  const stored = useAppSelector(({ editor }) => !editor?.unstored);
  const title = useRef<View>(null);

  // Otherwise a keyboard or screen reader would have the rest of the list to get through.
  useEffect(() => {
    if (!store.getState().editor?.focus.field) moveFocusTo(title.current);
  }, [store]);

  if (!heater) return null;
  const { score, band } = assessed(heater).assessment;
  const close = (): void => leave(() => store.dispatch(editorClosed()));
  return (
    <View style={styles.header}>
      <View style={[styles.line, !ownScreen && styles.inset]}>
        {ownScreen && <IconButton label="Back" icon="back" onPress={close} />}
        <ScoreBadge score={score} />
        <View ref={title} tabIndex={-1} collapsable={false} style={styles.title}>
          <Text variant="strong" level={ownScreen ? 1 : 2} style={styles.label}>
            {displayLabel(heater)}
          </Text>
          <BandChip band={band} />
        </View>
        {stored && (
          <IconButton label="Delete heater" icon="delete" onPress={() => confirmDelete(heater)} />
        )}
        {!ownScreen && <IconButton label="Close editor" icon="close" onPress={close} />}
      </View>
      {onShowReasons && <ReasonsLink heater={heater} onPress={onShowReasons} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.rule, backgroundColor: colors.ground },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 67, paddingHorizontal: 4 },
  inset: { paddingLeft: 16 },
  title: {
    flex: 1,
    minWidth: 0,
    alignItems: 'flex-start',
    gap: 2,
    marginLeft: 12,
    paddingVertical: 6,
    outlineWidth: 0,
  },
  label: { maxWidth: '100%' },
  reasons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  shrink: { flexShrink: 1 },
}));
