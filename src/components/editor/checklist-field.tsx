import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECKLIST_ITEMS, CHECKLIST_NAMES, FIELD_NAMES } from '@/db/heater';
import { explainReadiness, FULL_READINESS, readinessOf, untickedItems } from '@/db/rules/readiness';
import { changeHeater } from '@/db/store/editor-actions';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { selectHeater } from '@/db/store/selectors';
import { Checkbox } from '../ui/checkbox';
import { moveFocusTo } from '../ui/focus';
import { Text } from '../ui/text';
import { FieldSlot } from './field-slot';

export function ChecklistField({ id }: { id: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const firstUnticked = useRef<View>(null);
  const checklist = useAppSelector((state) => selectHeater(state, id)?.checklist);
  if (!checklist) return null;
  const [focusItem = 'powerOff'] = untickedItems(checklist);
  return (
    <FieldSlot field="checklist" marked takeFocus={() => moveFocusTo(firstUnticked.current)}>
      <Text variant="smallStrong">
        {FIELD_NAMES.checklist} {readinessOf(checklist)}/{FULL_READINESS}
      </Text>
      <View role="group" aria-label={FIELD_NAMES.checklist}>
        {CHECKLIST_ITEMS.map((item) => (
          <Checkbox
            key={item}
            ref={item === focusItem ? firstUnticked : undefined}
            label={CHECKLIST_NAMES[item]}
            checked={checklist[item]}
            onChange={(ticked) =>
              dispatch(changeHeater(id, { checklist: { ...checklist, [item]: ticked } }))
            }
          />
        ))}
      </View>
      <Text variant="small" tone="muted" style={styles.explanation}>
        {explainReadiness(checklist)}
      </Text>
    </FieldSlot>
  );
}

const styles = StyleSheet.create({ explanation: { minHeight: 44 } });
