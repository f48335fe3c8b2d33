import { Tabs } from 'expo-router/js-tabs';
import { type ComponentProps, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector, useFormatter } from '../store/hooks';
import { selectIsStoreLoaded } from '../store/persistence/storage-slice';
import { useIsWideLayout } from '../ui/breakpoints';
import { Box } from '../ui/host/host-components';
import { CalendarClock, FileText, PawPrint, Settings } from '../ui/icons';
import { layoutStyles } from '../ui/layout';
import { NavigationBar } from '../ui/navigation-bar';
import { HasBottomBarContext } from '../ui/screen';
import { Scenes } from './scenes/scenes';
import { StorageGate } from './storage-gate';

/** Each value is a route name in `app/(tabs)`. */
const DESTINATIONS = [
  { value: 'index', icon: PawPrint },
  { value: 'upcoming', icon: CalendarClock },
  { value: 'reports', icon: FileText },
  { value: 'settings', icon: Settings },
] as const;

type LayoutProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['layout']>>[0];

function TabBar({ state, navigation }: LayoutProps): ReactNode {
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
        // `layout` renders the bar, because the navigator's own view is absent in a browser.
        tabBar={() => null}
        layout={(props) => (
          <Box style={[layoutStyles.fill, isWide && styles.wide]}>
            {isWide && <TabBar {...props} />}
            <Scenes {...props} />
            {!isWide && <TabBar {...props} />}
          </Box>
        )}
        screenLayout={({ route, children }) => (
          <StorageGate acceptsSnapshot={route.name === 'index'}>{children}</StorageGate>
        )}
        screenOptions={({ route }) => ({
          headerShown: false,
          lazy: !(preloadsUpcoming && route.name === 'upcoming'),
        })}
      />
    </HasBottomBarContext>
  );
}

const styles = StyleSheet.create({ wide: { flexDirection: 'row' } });
