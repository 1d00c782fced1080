import type { ReactElement } from 'react';
import { View } from 'react-native';
import { keysOf } from '@/db/heater';
import { BAND_NAMES, type Band } from '@/db/rules/score';
import { withCommas } from '@/db/text';
import { BAND_TONES } from '../heater/tones';
import { Text } from '../ui/text';
import { themedStyles, useColors } from '../ui/theme';

const BANDS = keysOf(BAND_NAMES);

export function BandBar({ counts }: { counts: Record<Band, number> }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.summary}>
      <View style={styles.legend}>
        {BANDS.map((band) => (
          <View key={band} accessible style={styles.count}>
            <Text variant="score" tone={BAND_TONES[band]}>
              {withCommas(counts[band])}
            </Text>
            <Text variant="smallStrong" tone={BAND_TONES[band]}>
              {BAND_NAMES[band]}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.bar}>
        {BANDS.filter((band) => counts[band] > 0).map((band) => (
          <View
            key={band}
            style={[
              styles.share,
              { flex: counts[band], backgroundColor: colors[BAND_TONES[band]] },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { gap: 8, padding: 16, borderBottomWidth: 1, borderColor: colors.rule },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
  count: { minWidth: 80 },
  bar: { flexDirection: 'row', gap: 2 },
  share: { height: 10, minWidth: 4, borderRadius: 2 },
}));
