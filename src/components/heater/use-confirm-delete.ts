import { displayLabel, type Heater } from '@/db/heater';
import { useAppDispatch } from '@/db/store/hooks';
import { deleteHeater } from '@/db/store/undoable-actions';
import { useAsk } from '../ui/dialog';

export function useConfirmDelete(): (heater: Heater) => void {
  const ask = useAsk();
  const dispatch = useAppDispatch();
  return (heater) =>
    ask({
      title: `Delete “${displayLabel(heater)}”?`,
      message: 'Its notes go with it. You can undo this for 5 seconds.',
      actions: [
        { label: 'Delete', kind: 'danger', onPress: () => dispatch(deleteHeater(heater.id)) },
      ],
    });
}
