import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { selectIsSubscriber } from '../../store/entitlement/entitlement-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { FileSpreadsheet } from '../../ui/icons';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { FlowStatus, ImportFooter } from './import-footer';
import { ImportResult } from './import-result';
import { PreviewList } from './preview-list';
import { type ImportFlow, useImport } from './use-import';

function FileChooser({ flow }: { flow: ImportFlow }): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <ScrollContent>
      <EmptyState
        icon={FileSpreadsheet}
        title={formatMessage('spreadsheets.import.introductionTitle')}
        message={formatMessage('spreadsheets.import.introduction')}
      >
        <Button
          label={formatMessage('spreadsheets.import.chooseFile')}
          isBusy={flow.previewAction.isRunning}
          onPress={flow.chooseFile}
        />
      </EmptyState>
      <FlowStatus flow={flow} />
    </ScrollContent>
  );
}

export function ImportScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const flow = useImport();
  const { preview, savedPlan } = flow;
  // The preview links to the plans, and a purchase admits the pets that it has left out.
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const refreshPreview = useEffectEvent(() => {
    if (!savedPlan) flow.changeChoices({});
  });
  useEffect(() => refreshPreview(), [isSubscriber]);

  return (
    <Screen>
      <BackHeader title={formatMessage('spreadsheets.import.title')} onBack={goBack} />
      {!preview && <FileChooser flow={flow} />}
      {preview && savedPlan && <ImportResult flow={flow} preview={preview} plan={savedPlan} />}
      {preview && !savedPlan && (
        <>
          <PreviewList flow={flow} preview={preview} />
          <ImportFooter flow={flow} preview={preview} />
        </>
      )}
    </Screen>
  );
}
