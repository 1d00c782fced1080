import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReveal } from '../ui/form-scroll';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const reveal = useReveal();
  const section = useRef<View>(null);
  return (
    <View ref={section} onFocus={() => reveal(section.current)} style={styles.section}>
      <Text variant="stamp" tone="muted" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: 12, paddingVertical: 20, borderBottomWidth: 1, borderColor: colors.rule },
}));
