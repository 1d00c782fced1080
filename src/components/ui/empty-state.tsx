import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <Icon name={icon} tone="outline" size={44} />
      <Text variant="heading" level={2} style={styles.text}>
        {title}
      </Text>
      <Text tone="muted" style={styles.text}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
});
