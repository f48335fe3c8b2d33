import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import type { AppStore } from '../store/create-store';
import { useFormatter } from '../store/hooks';
import { KeyboardProvider } from '../ui/keyboard';
import { ThemeProvider } from '../ui/theme';
import { UiTextsContext } from '../ui/ui-texts';
import { createUiTexts } from './create-ui-texts';

function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const formatter = useFormatter();
  const uiTexts = useMemo(() => createUiTexts(formatter), [formatter]);
  const { language } = formatter.options.catalog;
  useEffect(() => {
    // Selects a screen reader's voice, and the glyphs of Japanese.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return <UiTextsContext value={uiTexts}>{children}</UiTextsContext>;
}

/** Above the router, so that the recovery screen still reaches the store after a render error. */
export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<{ services: Services; store: AppStore }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <ThemeProvider>
          <LanguageProvider>
            <KeyboardProvider>{children}</KeyboardProvider>
          </LanguageProvider>
        </ThemeProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
