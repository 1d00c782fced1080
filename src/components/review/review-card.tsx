import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Field, Heater } from '@/db/heater';
import type { Finding } from '@/db/rules/finding';
import { filingRefusal, nameGaps, type GapField } from '@/db/rules/gaps';
import { explainReadiness, FULL_READINESS } from '@/db/rules/readiness';
import { assessed, findingsOf } from '@/db/store/derived';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { selectHeater, selectOpenId } from '@/db/store/selectors';
import { fileHeaters } from '@/db/store/undoable-actions';
import { useFocusOnReturn } from '../editor/use-focus-on-return';
import { FindingRow } from '../heater/finding-row';
import { HeaterSummary } from '../heater/heater-summary';
import { useFindings } from '../heater/use-findings';
import { useHeaterOutline } from '../heater/use-heater-outline';
import { Button } from '../ui/button';
import { NeverShrinks } from '../ui/never-shrinks';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

function filingNote(heater: Heater): string | null {
  if (heater.status === 'filed') return null;
  const { gaps } = assessed(heater).assessment;
  return filingRefusal(heater) ?? (gaps.length > 0 ? `Files without its ${nameGaps(gaps)}.` : null);
}

interface Props {
  listed: Heater;
  only: GapField | null;
  onGoTo: (id: string, field?: Field) => void;
}

export const ReviewCard = memo(function ReviewCard({ listed, only, onGoTo }: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id } = listed;
  const heater = useHeaterOutline(id) ?? listed;
  const changed = useAppSelector((state) => selectHeater(state, id) !== listed);
  const selected = useAppSelector((state) => selectOpenId(state, 'review') === id);
  const opener = useFocusOnReturn(id);
  const { score, readiness, gaps } = assessed(heater).assessment;

  // A listed finding keeps its place once mended, and a new one waits for the next list.
  const isShown = ({ field }: Finding): boolean => !only || field === only;
  const standing = useFindings(id).filter(isShown);
  const findings = findingsOf(listed)
    .filter(isShown)
    .map((finding) => standing.find((now) => now.id === finding.id) ?? finding);
  const filed = heater.status === 'filed';
  const note = filingNote(heater);

  return (
    <NeverShrinks
      since={listed}
      changed={changed}
      style={[styles.card, selected && styles.selected]}
      testID="review-card"
    >
      <Touchable ref={opener} onPress={() => onGoTo(id, standing[0]?.field)}>
        <HeaterSummary heater={heater} />
      </Touchable>
      {findings.map((finding, index) => (
        <FindingRow
          // By position, so that a recycled card reuses its rows.
          key={index}
          heaterId={id}
          score={score}
          finding={finding}
          done={!standing.includes(finding)}
          onGoTo={(field) => onGoTo(id, field)}
        />
      ))}
      {!only && readiness < FULL_READINESS && (
        <Text variant="small" tone="muted">
          {`Checklist ${readiness}/${FULL_READINESS}. ${explainReadiness(heater.checklist)}`}
        </Text>
      )}
      {listed.status !== 'filed' && (
        <View style={styles.filing}>
          <Button
            label={filed ? 'Filed' : 'Mark filed'}
            icon={filed ? 'check' : undefined}
            disabled={filed || gaps.some(({ blocking }) => blocking)}
            onPress={() => dispatch(fileHeaters([id]))}
          />
          {note && (
            <Text variant="small" tone="muted" style={styles.note}>
              {note}
            </Text>
          )}
        </View>
      )}
    </NeverShrinks>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { gap: 12, padding: 16, borderBottomWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.selected },
  filing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12 },
  note: { flexGrow: 1, flexBasis: 160, flexShrink: 1 },
}));
