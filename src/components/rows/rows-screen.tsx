import { useCallback, useMemo, type ReactElement } from 'react';
import { STATUS_NAMES } from '@/db/heater';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { sameButForRow } from '@/db/store/equality';
import { orderRows } from '@/db/store/row-order';
import { selectHeaters, selectOpenId } from '@/db/store/selectors';
import { viewChanged } from '@/db/store/view-slice';
import { SplitView } from '../editor/split-view';
import { useEditorRoutes } from '../editor/use-editor-routes';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { TitleBar } from '../ui/title-bar';
import { HeaterRow } from './heater-row';
import { ListOptions } from './list-options';

const idOf = (id: string): string => id;

export function RowsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { open, add } = useEditorRoutes('rows');
  const sort = useAppSelector(({ view }) => view.sort);
  const status = useAppSelector(({ view }) => view.statusFilter);
  const openId = useAppSelector((state) => selectOpenId(state, 'rows'));
  const newId = useAppSelector(({ editor }) => (editor?.isNew ? editor.id : undefined));
  const asOpened = useAppSelector(({ editor }) => editor?.asOpened);
  // Edits to the open row cannot move it, so they are passed over.
  const heaters = useAppSelector(selectHeaters, (a, b) => sameButForRow(a, b, openId));
  const ids = useMemo(
    () => orderRows(heaters, sort, status, { newId, asOpened }),
    [asOpened, heaters, newId, sort, status],
  );

  const renderRow = useCallback(
    ({ item }: { item: string }) => <HeaterRow id={item} onOpen={open} />,
    [open],
  );
  const addButton = <Button label="Add heater" kind="primary" icon="add" onPress={add} />;
  const empty = heaters.length === 0;

  return (
    <SplitView
      origin="rows"
      placeholder={
        <EmptyState
          icon="queue"
          title="Every score has its reasons"
          message={`${empty ? 'Add' : 'Choose'} a heater to see its score from 1 to 12, what makes it up, and what the record still lacks.`}
        />
      }
    >
      <TitleBar title="Rows">{!empty && addButton}</TitleBar>
      {!empty && <ListOptions />}
      {empty ? (
        <EmptyState
          icon="tag"
          title="No heaters yet"
          message="Type in each heater and what you saw at its last flush. It all stays on this device."
        >
          {addButton}
        </EmptyState>
      ) : status !== 'all' && ids.length === 0 ? (
        <EmptyState
          icon="tag"
          title={`No heater is ${STATUS_NAMES[status]}`}
          message="The filter hides all the others."
        >
          <Button label="Show all" onPress={() => dispatch(viewChanged({ statusFilter: 'all' }))} />
        </EmptyState>
      ) : (
        <List
          name="rows"
          arrangement={`${sort} ${status}`}
          followed={newId}
          data={ids}
          keyOf={idOf}
          renderItem={renderRow}
        />
      )}
    </SplitView>
  );
}
