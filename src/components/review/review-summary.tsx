import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CHECKLIST_ITEMS, type Heater } from '@/db/heater';
import { GAP_FIELDS, type GapField } from '@/db/rules/gaps';
import { ITEM_SHORT_NAMES } from '@/db/rules/readiness';
import { tallyReview } from '@/db/rules/review';
import { assessed } from '@/db/store/derived';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { viewChanged } from '@/db/store/view-slice';
import { countOf, withCommas } from '@/db/text';
import { useReviewTally } from '../heater/use-review-tally';
import { Choice } from '../ui/choice';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';

const FILTER_NAMES: Record<GapField, string> = {
  label: 'Label',
  clarityNote: 'Clarity note',
  valveHoseAction: 'Valve or hose',
  checkDateNote: 'Date',
  locationNote: 'Location',
  clarityLevel: 'Level',
  followUpNote: 'Follow-up',
};

/** The counts are live, but which ones are shown follows `listed`, so the list below stays put. */
export function ReviewSummary({ listed }: { listed: Heater[] }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(({ view }) => view.reviewFilter);
  const shown = useMemo(() => tallyReview(listed.map(assessed)), [listed]);
  const live = useReviewTally();

  const fields = GAP_FIELDS.filter((field) => shown.gapsByField[field] || field === filter);
  const unticked = CHECKLIST_ITEMS.filter((item) => shown.unticked[item]).map(
    (item) =>
      `${ITEM_SHORT_NAMES[item]} not recorded on ${countOf(live.unticked[item] ?? 0, 'heater')}`,
  );
  const filedWithGaps = shown.total - shown.complete - shown.incomplete;
  const allComplete = live.complete === live.total;

  return (
    <View style={styles.summary}>
      <Text variant="heading" tone={allComplete ? 'good' : 'ink'} aria-live="polite">
        {allComplete
          ? 'All records complete'
          : `${withCommas(live.complete)} of ${withCommas(live.total)} complete`}
      </Text>
      <View style={styles.track}>
        <View style={[styles.progress, { flex: live.complete / (live.total || 1) }]} />
      </View>
      {filedWithGaps > 0 && (
        <Text variant="small" tone="muted">
          {`${withCommas(filedWithGaps)} filed with gaps, listed last`}
        </Text>
      )}
      {fields.length > 0 && (
        <Choice<GapField | 'all'>
          label="Filter by field"
          hideLabel
          chips
          options={{
            all: 'All',
            ...Object.fromEntries(
              fields.map((field) => [
                field,
                `${FILTER_NAMES[field]} (${withCommas(live.gapsByField[field] ?? 0)})`,
              ]),
            ),
          }}
          value={filter}
          onChange={(reviewFilter) => dispatch(viewChanged({ reviewFilter }))}
        />
      )}
      {unticked.length > 0 && (
        <View>
          <Text variant="smallStrong">Checklist ticks, which do not hold up filing</Text>
          <Text variant="small" tone="muted">
            {unticked.join('\n')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { gap: 10, padding: 16 },
  track: { flexDirection: 'row', height: 10, borderRadius: 2, backgroundColor: colors.rule },
  progress: { borderRadius: 2, backgroundColor: colors.good },
}));
