import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLayout } from '../ui/use-layout';
import { Page } from './page';
import { COVERED } from './stacking';
import { TabBar, TABS } from './tab-bar';

/** A hidden tab is not mounted: it would redo its lists on every keystroke, and take the focus. */
function TabPage({ name, children }: { name: string; children: ReactNode }): ReactElement | null {
  const active = useNavigationState((state) => state.routes[state.index]?.name === name);
  const { roomy } = useLayout();
  return active ? (
    <Page edges={['top', 'right', roomy ? 'bottom' : 'left']}>{children}</Page>
  ) : null;
}

export function TabsLayout(): ReactElement {
  const inView = useIsFocused();
  const { roomy } = useLayout();
  return (
    <View style={[StyleSheet.absoluteFill, !inView && COVERED]}>
      <Tabs
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
        screenOptions={{ headerShown: false, tabBarPosition: roomy ? 'left' : 'bottom' }}
      >
        {TABS.map(({ route, title }) => (
          <Tabs.Screen key={route} name={route} options={{ title }} />
        ))}
      </Tabs>
    </View>
  );
}
