import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';

import { InterruptedPickRedirect } from '../features/photos/interrupted-pick-redirect';
import { ReminderEffects } from '../features/reminders/reminder-effects';
import { ZoneQuestion } from '../features/upcoming/zone-notices';
import { startMinuteTimer } from '../store/environment/track-environment';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsStoreLoaded } from '../store/persistence/storage-slice';
import { OverlayProviders } from '../ui/overlays/overlay-providers';
import { useColors, useThemeName } from '../ui/theme';
import { Scenes } from './scenes/scenes';
import { StorageGate } from './storage-gate';
import { ScreenWarmUp } from './warm-up/screen-warm-up';

export function RootLayout(): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startMinuteTimer()), [dispatch]);
  const isStoreLoaded = useAppSelector(selectIsStoreLoaded);

  const colors = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, ...colors, card: colors.surface } }),
    [baseTheme, colors],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <OverlayProviders>
        <Stack
          screenOptions={{ headerShown: false }}
          layout={(props) => <Scenes {...props} />}
          // The navigators mount while storage is being read, so only their screens are gated.
          screenLayout={({ route, children }) =>
            route.name === '(tabs)' ? children : <StorageGate>{children}</StorageGate>
          }
        />
        {isStoreLoaded && <ReminderEffects />}
        {isStoreLoaded && <InterruptedPickRedirect />}
        {isStoreLoaded && <ZoneQuestion />}
        {isStoreLoaded && <ScreenWarmUp />}
      </OverlayProviders>
    </ThemeProvider>
  );
}
