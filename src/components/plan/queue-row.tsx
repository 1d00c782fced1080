import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { queueLineParts } from '@/db/export';
import type { AssessedHeater } from '@/db/rules/assess';
import { explainReadiness, FULL_READINESS } from '@/db/rules/readiness';
import { factsLine } from '@/db/rules/reasons';
import { isBlank, oneLine } from '@/db/text';
import { useFocusOnReturn } from '../editor/use-focus-on-return';
import { BAND_TONES } from '../heater/tones';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface Props {
  row: AssessedHeater;
  onOpen: (id: string) => void;
}

export const QueueRow = memo(function QueueRow({ row, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { heater, assessment } = row;
  const opener = useFocusOnReturn(heater.id);
  const [rank, label, action] = queueLineParts(row);
  return (
    <Touchable ref={opener} onPress={() => onOpen(heater.id)} style={styles.row} testID="queue-row">
      <View style={styles.lines}>
        <Text>
          <Text variant="figure" tone={BAND_TONES[assessment.band]}>
            {rank}
          </Text>
          {' — '}
          <Text variant="strong">{label}</Text>
          {` — ${action}`}
        </Text>
        {!isBlank(heater.locationNote) && (
          <Text variant="small">{oneLine(heater.locationNote)}</Text>
        )}
        <Text variant="small" tone="muted">
          {factsLine(row)}
        </Text>
        {assessment.readiness < FULL_READINESS && (
          <Text variant="small" tone="muted">
            {explainReadiness(heater.checklist)}
          </Text>
        )}
      </View>
      <Icon name="forward" tone="muted" />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  lines: { flex: 1, gap: 2 },
}));
