import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { Announcement } from './announcement';
import { Text } from './text';
import { RADIUS, themedStyles, TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

interface Props {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Points at the action's button. */
  ref?: Ref<View>;
}

export function Snackbar({ message, action, ref }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, !action && styles.untouchable]}>
      <Announcement tone="sheet" style={styles.message}>
        {message}
      </Announcement>
      {action && (
        <Touchable ref={ref} onPress={action.onPress} style={styles.action}>
          <Text variant="strong" tone="sheet" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE + 4,
    maxWidth: '92%',
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 8 },
  action: { justifyContent: 'center', paddingHorizontal: 16 },
  actionLabel: { textDecorationLine: 'underline' },
}));
