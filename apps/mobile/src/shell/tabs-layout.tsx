import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useDeferredValue } from 'react';

import { useAppSelector, useFormatter } from '../store/hooks';
import { selectIsStoreLoaded } from '../store/persistence/storage-slice';
import { useIsWideLayout } from '../ui/breakpoints';
import { CalendarClock, FileText, PawPrint, Settings } from '../ui/icons';
import { NavigationBar } from '../ui/navigation-bar';
import { HasBottomBarContext } from '../ui/screen';
import { StorageGate } from './storage-gate';

/** Each value is a route name in `app/(tabs)`. */
const DESTINATIONS = [
  { value: 'index', icon: PawPrint },
  { value: 'upcoming', icon: CalendarClock },
  { value: 'reports', icon: FileText },
  { value: 'settings', icon: Settings },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <NavigationBar
      destinations={DESTINATIONS.map((destination) => ({
        ...destination,
        label: formatMessage(`shell.tabs.${destination.value}`),
      }))}
      value={state.routes[state.index]?.name}
      onChange={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export function TabsLayout(): ReactNode {
  const isWide = useIsWideLayout();
  const preloadsUpcoming = useDeferredValue(useAppSelector(selectIsStoreLoaded), false);
  return (
    <HasBottomBarContext value={!isWide}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ route, children }) => (
          <StorageGate acceptsSnapshot={route.name === 'index'}>{children}</StorageGate>
        )}
        screenOptions={({ navigation, route }) => {
          const { routes, index } = navigation.getState();
          return {
            headerShown: false,
            lazy: !(preloadsUpcoming && route.name === 'upcoming'),
            tabBarPosition: isWide ? 'left' : 'bottom',
            // In a browser, an inactive tab is otherwise only covered, and stays in the focus order.
            sceneStyle: { display: routes[index]?.key === route.key ? 'flex' : 'none' },
          };
        }}
      />
    </HasBottomBarContext>
  );
}
