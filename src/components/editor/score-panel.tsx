import type { ReactElement } from 'react';
import { View } from 'react-native';
import { scoreTerms } from '@/db/rules/reasons';
import { assessed } from '@/db/store/derived';
import { focusRequested } from '@/db/store/editor-slice';
import { useAppDispatch } from '@/db/store/hooks';
import { FindingRow } from '../heater/finding-row';
import { useFindings } from '../heater/use-findings';
import { useHeaterOutline } from '../heater/use-heater-outline';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';

export function ScorePanel({ id }: { id: string }): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const heater = useHeaterOutline(id);
  const findings = useFindings(id);
  if (!heater) return null;
  const row = assessed(heater);
  const { score, nextAction } = row.assessment;
  return (
    <View style={styles.panel}>
      <View style={styles.section}>
        <Text variant="stamp" tone="muted" level={2}>
          Next action
        </Text>
        <Text variant="strong">{nextAction}</Text>
      </View>
      <View style={styles.section}>
        <Text variant="stamp" tone="muted" level={2}>
          Why it scores {score}
        </Text>
        {scoreTerms(row).map(({ name, points }, index) => (
          <View key={index} accessible style={styles.term}>
            <Text tone={points > 0 ? 'ink' : 'muted'} style={styles.termName}>
              {name}
            </Text>
            <Text variant="figure" tone={points > 0 ? 'ink' : 'muted'}>
              {` +${points}`}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.findings}>
        <Text variant="stamp" tone={findings.length > 0 ? 'muted' : 'good'} level={2}>
          {findings.length > 0 ? 'In this record' : 'Nothing is missing'}
        </Text>
        {findings.map((finding) => (
          <FindingRow
            key={finding.id}
            heaterId={id}
            score={score}
            finding={finding}
            onGoTo={(field) => dispatch(focusRequested(field))}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: 20, padding: 16, paddingBottom: 24 },
  section: { gap: 4 },
  findings: { gap: 12 },
  term: { flexDirection: 'row', paddingBottom: 3, borderBottomWidth: 1, borderColor: colors.rule },
  termName: { flex: 1 },
}));
