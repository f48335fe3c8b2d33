import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useIsWideLayout } from '../ui/breakpoints';
import { NavigationBar } from '../ui/navigation-bar';
import { HasBottomBarContext } from '../ui/screen';
import { StorageGate } from './storage-gate';

/** Each value is a route name in `app/(tabs)`. */
const DESTINATIONS = [
  { value: 'index', label: 'Pets', icon: PawPrint },
  { value: 'upcoming', label: 'Upcoming', icon: CalendarClock },
  { value: 'reports', label: 'Reports', icon: FileText },
  { value: 'settings', label: 'Settings', icon: Settings },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <NavigationBar
      destinations={DESTINATIONS}
      value={state.routes[state.index]?.name}
      onChange={(routeName) => navigation.navigate(routeName)}
    />
  );
}

export function TabsLayout(): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <HasBottomBarContext value={!isWide}>
      <Tabs
        tabBar={renderTabBar}
        screenLayout={({ children }) => <StorageGate>{children}</StorageGate>}
        screenOptions={({ navigation, route }) => {
          const { routes, index } = navigation.getState();
          return {
            headerShown: false,
            tabBarPosition: isWide ? 'left' : 'bottom',
            // In a browser, an inactive tab is otherwise only covered, and stays in the focus order.
            sceneStyle: { display: routes[index]?.key === route.key ? 'flex' : 'none' },
          };
        }}
      />
    </HasBottomBarContext>
  );
}
