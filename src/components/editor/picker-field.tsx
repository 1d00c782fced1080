import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { FIELD_NAMES, type Heater } from '@/db/heater';
import { filingRefusal } from '@/db/rules/gaps';
import { changeHeater } from '@/db/store/editor-actions';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { selectHeater } from '@/db/store/selectors';
import { Announcement } from '../ui/announcement';
import { Choice } from '../ui/choice';
import { moveFocusTo } from '../ui/focus';
import { Text } from '../ui/text';
import { FieldSlot } from './field-slot';

interface Props<Picked extends 'clarityLevel' | 'priority' | 'status'> {
  id: string;
  field: Picked;
  options: Record<Heater[Picked], string>;
}

export function PickerField<Picked extends 'clarityLevel' | 'priority' | 'status'>({
  id,
  field,
  options,
}: Props<Picked>): ReactElement | null {
  const dispatch = useAppDispatch();
  const chosen = useRef<View>(null);
  const value = useAppSelector((state) => selectHeater(state, id)?.[field]);
  const refusal = useAppSelector((state) => {
    const heater = field === 'status' && state.editor?.filingRefused && selectHeater(state, id);
    return heater ? filingRefusal(heater) : null;
  });
  if (!value) return null;
  return (
    <FieldSlot field={field} marked takeFocus={() => moveFocusTo(chosen.current)}>
      <Choice
        ref={chosen}
        label={FIELD_NAMES[field]}
        options={options}
        value={value}
        onChange={(picked) => dispatch(changeHeater(id, { [field]: picked }))}
      />
      {refusal ? (
        <Announcement variant="smallStrong" tone="alert">
          {refusal}
        </Announcement>
      ) : (
        <Text variant="small">{'\u00a0'}</Text>
      )}
    </FieldSlot>
  );
}
