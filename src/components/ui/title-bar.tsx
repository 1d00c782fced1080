import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';

export function TitleBar({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Text variant="title" level={1}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 68,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
}));
