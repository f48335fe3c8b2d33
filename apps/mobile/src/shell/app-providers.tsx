import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import type { AppStore } from '../store/create-store';
import { FormatterContext, useAppSelector } from '../store/hooks';
import { selectFormatter } from '../store/settings/settings';
import { BreakpointProvider } from '../ui/breakpoints';
import { KeyboardProvider } from '../ui/keyboard';
import { ThemeProvider } from '../ui/theme';
import { UiTextsContext } from '../ui/ui-texts';
import { createUiTexts } from './create-ui-texts';

function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const formatter = useAppSelector(selectFormatter);
  const uiTexts = useMemo(() => createUiTexts(formatter), [formatter]);
  const { language } = formatter.options.catalog;
  useEffect(() => {
    // Selects a screen reader's voice, and the glyphs of Japanese.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    <FormatterContext value={formatter}>
      <UiTextsContext value={uiTexts}>{children}</UiTextsContext>
    </FormatterContext>
  );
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
            <BreakpointProvider>
              <KeyboardProvider>{children}</KeyboardProvider>
            </BreakpointProvider>
          </LanguageProvider>
        </ThemeProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
