import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Announcement } from './announcement';
import { Text } from './text';
import { RADIUS, themedStyles, TOUCH_SIZE, useColors, type Tone } from './theme';
import { TYPE } from './type';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** A short remark at the end of the label's line. */
  aside?: string;
  error?: string | null;
  note?: { text: string; tone: Tone } | null;
  /** A button beside the input. */
  action?: ReactNode;
}

export function Field({ label, aside, error, note, action, ...input }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="smallStrong">{label}</Text>
        {aside && (
          <Text variant="small" tone="muted">
            {aside}
          </Text>
        )}
      </View>
      <View style={styles.inputLine}>
        <TextInput
          autoComplete="off"
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={noteId}
          accessibilityHint={error ?? note?.text}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            TYPE.body,
            styles.input,
            input.multiline && styles.multiline,
            focused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        />
        {action}
      </View>
      <View id={noteId}>
        {error ? (
          <Announcement variant="smallStrong" tone="alert">
            {error}
          </Announcement>
        ) : (
          // The line is always there, so a remark does not push the form about.
          <Text variant="small" tone={note?.tone}>
            {note?.text ?? '\u00a0'}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 4 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  inputLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.well,
    color: colors.ink,
  },
  multiline: { minHeight: 68, maxHeight: 220, textAlignVertical: 'top' },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.alert, boxShadow: `0 0 0 1px ${colors.alert}` },
}));
