import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayLabel, STATUS_NAMES, type Heater } from '@/db/heater';
import { assessed } from '@/db/store/derived';
import { isBlank, oneLine } from '@/db/text';
import { Text } from '../ui/text';
import { BandChip } from './band-chip';
import { ScoreBadge } from './score-badge';

/** Score, label, location, band and status: how Rows and Review name a heater. */
export function HeaterSummary({ heater }: { heater: Heater }): ReactElement {
  const { score, band } = assessed(heater).assessment;
  return (
    <View style={styles.summary}>
      <ScoreBadge score={score} />
      <View style={styles.lines}>
        <Text variant="strong">{displayLabel(heater)}</Text>
        <Text variant="small" tone="muted">
          {isBlank(heater.locationNote) ? 'No location yet' : oneLine(heater.locationNote)}
        </Text>
        <View style={styles.stamps}>
          <BandChip band={band} />
          <Text variant="small" tone="muted">
            {STATUS_NAMES[heater.status]}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  lines: { flex: 1, minWidth: 0 },
  stamps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginTop: 4,
  },
});
