import { useCallback, useMemo, type ReactElement } from 'react';
import { exportFile, queueText } from '@/db/export';
import { planQueue } from '@/db/rules';
import type { AssessedHeater } from '@/db/rules/assess';
import { countBands } from '@/db/rules/queue';
import { assessed } from '@/db/store/derived';
import { countOf, localDay } from '@/db/text';
import { useEditorRoutes } from '../editor/use-editor-routes';
import { useHeatersInView } from '../heater/use-heaters-in-view';
import { useHandOff } from '../sharing/use-hand-off';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { TitleBar } from '../ui/title-bar';
import { BandBar } from './band-bar';
import { QueueRow } from './queue-row';

const idOf = ({ heater }: AssessedHeater): string => heater.id;

export function PlanScreen(): ReactElement {
  const { open } = useEditorRoutes('plan');
  const heaters = useHeatersInView();
  const queue = useMemo(() => planQueue(heaters, assessed), [heaters]);
  const { copy, fallback } = useHandOff(() =>
    exportFile('Flush queue', localDay(new Date()), 'txt', queueText(queue)),
  );
  const renderRow = useCallback(
    ({ item }: { item: AssessedHeater }) => <QueueRow row={item} onOpen={open} />,
    [open],
  );

  return (
    <>
      <TitleBar title="Plan">
        <Button
          label="Copy queue"
          kind="primary"
          icon="copy"
          disabled={queue.length === 0}
          onPress={() => copy(queueText(queue), `Copied ${countOf(queue.length, 'action')}`)}
        />
      </TitleBar>
      {fallback}
      {queue.length === 0 ? (
        <EmptyState
          icon="queue"
          title="Nothing to plan"
          message={
            heaters.length === 0
              ? 'Add a heater in Rows and it joins the queue.'
              : 'Every heater is filed. Change a status in Rows to bring one back.'
          }
        />
      ) : (
        <List
          name="plan"
          data={queue}
          keyOf={idOf}
          renderItem={renderRow}
          header={<BandBar counts={countBands(queue)} />}
        />
      )}
    </>
  );
}
