import { LANGUAGE_NAMES } from '@pet-records/domain/messages/languages';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { loadLanguage, selectFailedLanguage } from '../../store/language/load-language';
import { Banner } from '../../ui/banner';

/** Says why the app is not in the chosen language. Renders nothing otherwise. */
export function LanguageNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const language = useAppSelector(selectFailedLanguage);
  if (language === null) return null;
  return (
    <Banner
      tone="error"
      message={formatMessage('settings.language.loadFailed', {
        language: LANGUAGE_NAMES[language],
      })}
      action={{
        label: formatMessage('common.tryAgain'),
        onPress: () => void dispatch(loadLanguage()),
      }}
    />
  );
}
