import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@pet-records/domain/messages/languages';
import { type ReactNode, useState } from 'react';

import { useUpdateSettings } from '../../shared/settings/use-update-settings';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settings';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/overlays/option-sheet';

export function LanguageRow(): ReactNode {
  const { formatMessage } = useFormatter();
  const updateSettings = useUpdateSettings();
  const { language } = useAppSelector(selectSettings);
  const deviceLanguage = useAppSelector((state) => state.environment.language);
  const [isOpen, setIsOpen] = useState(false);
  const title = formatMessage('settings.language.title');
  const deviceLabel = formatMessage('settings.language.device', {
    language: LANGUAGE_NAMES[deviceLanguage],
  });
  return (
    <>
      <ListRow
        hasChevron
        title={title}
        value={LANGUAGE_NAMES[language ?? deviceLanguage]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={title}
          options={[{ value: null, label: deviceLabel }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={(value) => updateSettings({ language: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
