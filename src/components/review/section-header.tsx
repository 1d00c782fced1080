import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AssessedHeater } from '@/db/rules/assess';
import type { ReviewSection } from '@/db/rules/review';
import { assessed } from '@/db/store/derived';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { sameStandings } from '@/db/store/equality';
import { selectHeaters } from '@/db/store/selectors';
import { fileHeaters } from '@/db/store/undoable-actions';
import { withCommas } from '@/db/text';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { themedStyles, TOUCH_SIZE } from '../ui/theme';

const TITLES: Record<ReviewSection, string> = {
  incomplete: 'Missing details',
  ready: 'Ready to file',
  filedWithGaps: 'Filed with gaps',
};

function FileFlushedButton({ rows }: { rows: AssessedHeater[] }): ReactElement | null {
  const dispatch = useAppDispatch();
  const heaters = useAppSelector(selectHeaters, sameStandings);
  const listed = new Set(
    rows.filter(({ heater }) => heater.status === 'flushed').map(({ heater }) => heater.id),
  );
  if (listed.size === 0) return null;
  // A row may have been filed, or lost a detail, since it was listed.
  const ids = heaters
    .filter((heater) => listed.has(heater.id) && heater.status === 'flushed')
    .filter((heater) => assessed(heater).assessment.gaps.length === 0)
    .map(({ id }) => id);
  return (
    <Button
      label={ids.length > 0 ? `File ${withCommas(ids.length)} flushed` : 'No flushed left'}
      kind="primary"
      disabled={ids.length === 0}
      onPress={() => dispatch(fileHeaters(ids))}
    />
  );
}

interface Props {
  section: ReviewSection;
  rows: AssessedHeater[];
  /** These two apply to the filed section, which starts collapsed. */
  expanded: boolean;
  onToggle: () => void;
}

export function SectionHeader({ section, rows, expanded, onToggle }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="stamp" level={2} style={styles.title}>
        {`${TITLES[section]} · ${withCommas(rows.length)}`}
      </Text>
      {section === 'ready' && <FileFlushedButton rows={rows} />}
      {section === 'filedWithGaps' && (
        <Button
          label={expanded ? 'Hide filed' : 'Show filed'}
          kind="quiet"
          aria-expanded={expanded}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  title: { flexShrink: 1 },
}));
