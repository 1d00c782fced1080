import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { Field } from '@/db/heater';
import { reviewSections } from '@/db/rules/review';
import { assessed } from '@/db/store/derived';
import { useAppSelector } from '@/db/store/hooks';
import { SplitView } from '../editor/split-view';
import { useEditorRoutes } from '../editor/use-editor-routes';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { TitleBar } from '../ui/title-bar';
import { RefreshButton } from './refresh-button';
import { ReviewCard } from './review-card';
import { reviewItems, type ReviewItem } from './review-items';
import { ReviewSummary } from './review-summary';
import { SectionHeader } from './section-header';
import { useListedHeaters } from './use-listed-heaters';
import { useWalk } from './use-walk';

const keyOf = ({ type, id }: ReviewItem): string => `${type}:${id}`;
const typeOf = ({ type }: ReviewItem): string => type;

export function ReviewScreen(): ReactElement {
  const { open } = useEditorRoutes('review');
  const { reachedId, editing, restart } = useWalk();
  const filter = useAppSelector(({ view }) => view.reviewFilter);
  const field = filter === 'all' ? null : filter;
  const [showFiled, setShowFiled] = useState(false);
  const { listed, refresh } = useListedHeaters(filter);
  const sections = useMemo(() => reviewSections(listed.map(assessed), field), [field, listed]);
  const items = useMemo(() => reviewItems(sections, showFiled), [sections, showFiled]);

  // The list follows a walk. One that ends on a finished heater leaves it at the top.
  const stays = editing || sections.incomplete.some(({ heater }) => heater.id === reachedId);
  const followed = reachedId && (stays ? items.find(({ id }) => id === reachedId) : items[0]);

  const goTo = useCallback(
    (id: string, target?: Field) => {
      const ids = items.flatMap((item) => (item.type === 'heater' ? [item.id] : []));
      restart(id);
      open(id, target, { ids, field });
    },
    [field, items, open, restart],
  );
  const renderItem = useCallback(
    ({ item }: { item: ReviewItem }) =>
      item.type === 'heater' ? (
        <ReviewCard listed={item.listed} only={field} onGoTo={goTo} />
      ) : (
        <SectionHeader
          section={item.id}
          rows={item.rows}
          expanded={showFiled}
          onToggle={() => setShowFiled(!showFiled)}
        />
      ),
    [field, goTo, showFiled],
  );

  return (
    <SplitView
      origin="review"
      placeholder={
        <EmptyState
          icon="review"
          title="Mend records here"
          message="A finding opens at its field. “Next missing detail” then takes you through the rest, heater by heater."
        />
      }
    >
      <TitleBar title="Review">
        <RefreshButton
          listed={listed}
          onPress={() => {
            refresh();
            restart();
          }}
        />
      </TitleBar>
      {items.length === 0 && !field ? (
        <EmptyState
          icon="check"
          title="All records complete"
          message={
            listed.length === 0
              ? 'Heaters that you add in Rows are checked here for missing details.'
              : 'Every heater is filed, with nothing missing.'
          }
        />
      ) : (
        <List
          name="review"
          followed={followed ? keyOf(followed) : undefined}
          data={items}
          keyOf={keyOf}
          typeOf={typeOf}
          renderItem={renderItem}
          header={<ReviewSummary listed={listed} />}
        />
      )}
    </SplitView>
  );
}
