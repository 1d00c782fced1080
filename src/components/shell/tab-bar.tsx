import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useId, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { countOf } from '@/db/text';
import { useReviewTally } from '../heater/use-review-tally';
import { moveFocusTo } from '../ui/focus';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { RADIUS, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { TAB_MAX_SCALE } from '../ui/type';
import { useLayout } from '../ui/use-layout';

export const TABS: { route: string; title: string; icon: IconName }[] = [
  { route: 'index', title: 'Rows', icon: 'tag' },
  { route: 'plan', title: 'Plan', icon: 'queue' },
  { route: 'review', title: 'Review', icon: 'review' },
  { route: 'export', title: 'Export', icon: 'share' },
  { route: 'settings', title: 'Settings', icon: 'settings' },
];

export interface TabBarProps {
  state: BottomTabBarProps['state'];
  navigation: { navigate(route: string): void };
}

export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { roomy } = useLayout();
  const { incomplete } = useReviewTally();
  const badgeId = useId();
  const tabs = useRef<(View | null)[]>([]);
  const badgeMeaning = `${countOf(incomplete, 'heater')} with missing details`;

  return (
    <SafeAreaView
      edges={roomy ? ['top', 'left', 'bottom'] : ['left', 'right', 'bottom']}
      style={roomy ? styles.railFrame : styles.barFrame}
    >
      <View role="tablist" style={roomy ? styles.rail : styles.bar}>
        {TABS.map(({ route, title, icon }, index) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'action' : 'muted';
          const badged = route === 'review' && incomplete > 0;
          return (
            <Touchable
              key={route}
              ref={(view) => void (tabs.current[index] = view)}
              role="tab"
              aria-label={title}
              aria-selected={selected}
              {...(badged && { 'aria-describedby': badgeId, accessibilityHint: badgeMeaning })}
              onPress={() => {
                Keyboard.dismiss();
                navigation.navigate(route);
              }}
              onArrow={(step) => moveFocusTo(tabs.current.at((index + step) % TABS.length))}
              style={[styles.tab, !roomy && styles.barTab, selected && styles.selected]}
            >
              <Icon name={icon} tone={tone} size={22} />
              <Text variant="tab" tone={tone} maxFontSizeMultiplier={TAB_MAX_SCALE}>
                {title}
              </Text>
              {badged && (
                <View id={badgeId} role="img" aria-label={badgeMeaning} style={styles.badge}>
                  <Text variant="tab" tone="onAction" maxFontSizeMultiplier={TAB_MAX_SCALE}>
                    {incomplete > 999 ? '999+' : incomplete}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  barFrame: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.ground },
  railFrame: { borderRightWidth: 1, borderColor: colors.rule, backgroundColor: colors.ground },
  bar: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 600, padding: 4 },
  rail: { width: 84, gap: 8, padding: 6, paddingTop: 8 },
  tab: { alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4, borderRadius: RADIUS },
  barTab: { flex: 1 },
  selected: { backgroundColor: colors.sheet, boxShadow: `0 0 0 1px ${colors.rule}` },
  badge: {
    position: 'absolute',
    top: 2,
    left: '55%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.alert,
  },
}));
