import { memo, type ReactElement } from 'react';
import { CLARITY_NAMES, PRIORITY_NAMES, STATUS_NAMES } from '@/db/heater';
import { ChecklistField } from './checklist-field';
import { NoteField } from './note-field';
import { PickerField } from './picker-field';

/** Each field subscribes to its own value, so a keystroke redraws one field. */
export const HeaterForm = memo(function HeaterForm({ id }: { id: string }): ReactElement {
  return (
    <>
      <NoteField id={id} field="label" next="locationNote" />
      <NoteField id={id} field="locationNote" next="checkDateNote" />
      <NoteField id={id} field="checkDateNote" next="clarityNote" />
      <NoteField id={id} field="clarityNote" />
      <PickerField id={id} field="clarityLevel" options={CLARITY_NAMES} />
      <NoteField id={id} field="valveHoseAction" />
      <ChecklistField id={id} />
      <NoteField id={id} field="followUpNote" />
      <PickerField id={id} field="priority" options={PRIORITY_NAMES} />
      <PickerField id={id} field="status" options={STATUS_NAMES} />
    </>
  );
});
