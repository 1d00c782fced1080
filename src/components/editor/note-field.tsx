import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FIELD_NAMES, isNeededToFile, textError, type TextField } from '@/db/heater';
import { gapId } from '@/db/rules/gap-findings';
import { changeHeater, typeText } from '@/db/store/editor-actions';
import { fieldFocused, fieldLeft, focusRequested, typingPaused } from '@/db/store/editor-slice';
import { applyFix } from '@/db/store/finding-actions';
import { useAppDispatch, useAppSelector, useAppStore } from '@/db/store/hooks';
import { selectHasUnsavedTyping, selectHeater } from '@/db/store/selectors';
import { isBlank } from '@/db/text';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { moveCaret } from '../ui/focus';
import { FieldSlot } from './field-slot';
import { selectRemark } from './remarks';

const PAUSE_MS = 900;

function asideFor(field: TextField): string | undefined {
  if (field === 'label') return 'Required';
  return isNeededToFile(field) ? 'Needed to file' : undefined;
}

interface Props {
  id: string;
  field: TextField;
  /** Where Return goes. A field without it takes several lines. */
  next?: TextField;
}

export function NoteField({ id, field, next }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const input = useRef<TextInput>(null);
  const text = useAppSelector(
    (state) => state.editor?.typed[field] ?? selectHeater(state, id)?.[field] ?? '',
  );
  const status = useAppSelector((state) => selectHeater(state, id)?.status ?? 'draft');
  const remark = useAppSelector((state) => selectRemark(state, id, field), shallowEqual);
  // A blank new heater is not yet a mistake.
  const untouched = useAppSelector(
    (state) =>
      field === 'label' &&
      state.editor?.typed.label === undefined &&
      !selectHasUnsavedTyping(state),
  );
  const error = untouched ? null : textError(field, text, status);

  const typing = useAppSelector(({ editor }) => editor?.beforeTyping?.field === field);
  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(() => dispatch(typingPaused()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, text, typing]);

  // A phone ignores focus() until the field's screen is attached; autoFocus waits for that.
  const store = useAppStore();
  const [autoFocus] = useState(
    () => Platform.OS !== 'web' && store.getState().editor?.focus.field === field,
  );
  function takeFocus(): void {
    if (!input.current || input.current.isFocused()) return;
    input.current.focus();
    moveCaret(input.current, text.length);
  }

  return (
    <FieldSlot field={field} takeFocus={takeFocus}>
      <Field
        ref={input}
        label={FIELD_NAMES[field]}
        aside={asideFor(field)}
        value={text}
        error={error?.message}
        note={remark}
        autoFocus={autoFocus}
        multiline={!next}
        onChangeText={(typed) => dispatch(typeText(field, typed))}
        onFocus={() => dispatch(fieldFocused(field))}
        onBlur={() => dispatch(fieldLeft(field))}
        {...(next && {
          enterKeyHint: 'next',
          blurOnSubmit: false,
          onSubmitEditing: () => dispatch(focusRequested(next)),
        })}
        action={
          field === 'checkDateNote' &&
          isBlank(text) && (
            <Button label="Today" onPress={() => dispatch(applyFix(id, gapId(field)))} />
          )
        }
      />
      {error?.cause === 'needed-while-filed' && (
        <Button label="Reopen" onPress={() => dispatch(changeHeater(id, { status: 'draft' }))} />
      )}
    </FieldSlot>
  );
}
