import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Announcement } from './announcement';
import { Button } from './button';
import { Icon } from './icon';
import { themedStyles } from './theme';

interface Props {
  message: string;
  action: string;
  onPress: () => void;
}

/** A problem that stays on screen until it is dealt with. */
export function Notice({ message, action, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="warning" tone="alert" />
      <Announcement variant="smallStrong" style={styles.message}>
        {message}
      </Announcement>
      <Button label={action} onPress={onPress} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderBottomWidth: 2,
    borderColor: colors.alert,
    backgroundColor: colors.selected,
  },
  message: { flex: 1 },
}));
