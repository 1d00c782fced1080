import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { displayLabel } from '@/db/heater';
import { useAppSelector } from '@/db/store/hooks';
import { selectOpenId } from '@/db/store/selectors';
import { useFocusOnReturn } from '../editor/use-focus-on-return';
import { HeaterSummary } from '../heater/heater-summary';
import { useConfirmDelete } from '../heater/use-confirm-delete';
import { useHeaterOutline } from '../heater/use-heater-outline';
import { IconButton } from '../ui/button';
import { useAsk } from '../ui/dialog';
import { SwipeToDelete } from '../ui/swipe-to-delete';
import { themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface Props {
  id: string;
  onOpen: (id: string) => void;
}

export const HeaterRow = memo(function HeaterRow({ id, onOpen }: Props): ReactElement | null {
  const styles = useStyles();
  const ask = useAsk();
  const confirmDelete = useConfirmDelete();
  const heater = useHeaterOutline(id);
  const selected = useAppSelector((state) => selectOpenId(state, 'rows') === id);
  const opener = useFocusOnReturn(id);
  // In a browser, the end of a mouse swipe also counts as a press.
  const swiping = useRef(false);
  if (!heater) return null;

  const openMenu = (): void =>
    ask({
      title: displayLabel(heater),
      actions: [
        { label: 'Edit', onPress: () => onOpen(id) },
        { label: 'Delete', icon: 'delete', onPress: () => confirmDelete(heater) },
      ],
    });

  return (
    <SwipeToDelete
      onSwiping={(active) => (swiping.current = active)}
      onDelete={() => confirmDelete(heater)}
    >
      <View style={[styles.row, selected && styles.selected]} testID="heater-row">
        <Touchable
          ref={opener}
          aria-current={selected}
          onPress={() => swiping.current || onOpen(id)}
          style={styles.summary}
        >
          <HeaterSummary heater={heater} />
        </Touchable>
        <IconButton label={`Menu for ${displayLabel(heater)}`} icon="menu" onPress={openMenu} />
      </View>
    </SwipeToDelete>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
  selected: { backgroundColor: colors.selected },
  summary: { flex: 1, paddingLeft: 16, paddingVertical: 12 },
}));
