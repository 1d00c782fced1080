import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLayout } from '../ui/use-layout';
import { Page } from './page';
import { COVERED } from './stacking';
import { TabBar, TABS, type TabBarProps } from './tab-bar';

/** A hidden tab is not mounted: it would redo its lists on every keystroke, and take the focus. */
function TabPage({ name, children }: { name: string; children: ReactNode }): ReactElement | null {
  const active = useNavigationState((state) => state.routes[state.index]?.name === name);
  const { roomy } = useLayout();
  return active ? (
    <Page edges={['top', 'right', roomy ? 'bottom' : 'left']}>{children}</Page>
  ) : null;
}

/** The navigator would turn its bar into a rail by reordering views, which resets their scrolling. */
function Frame({
  state,
  navigation,
  children,
}: TabBarProps & { children: ReactNode }): ReactElement {
  const inView = useIsFocused();
  const flexDirection = useLayout().roomy ? 'row' : 'column-reverse';
  return (
    <View style={[styles.fill, { flexDirection }, !inView && COVERED]}>
      <TabBar state={state} navigation={navigation} />
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={() => null}
      layout={(props) => <Frame {...props} />}
      screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ route, title }) => (
        <Tabs.Screen key={route} name={route} options={{ title }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
