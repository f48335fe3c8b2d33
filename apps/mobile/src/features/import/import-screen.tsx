import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { TaskStatus } from '../../shared/actions/task-status';
import { selectIsSubscriber } from '../../store/entitlement/entitlement-selectors';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/button';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { ImportFooter } from './import-footer';
import { PreviewList } from './preview-list';
import { type ImportFlow, useImport } from './use-import';

const INTRODUCTION = {
  icon: FileSpreadsheet,
  title: 'Bring in a spreadsheet',
  message:
    'Save your pets, weights, events, appointments, health or training as a CSV file, one kind in each file. You’ll see a preview before anything is saved.',
};

function FileChooser({ flow }: { flow: ImportFlow }): ReactNode {
  const { resultText, previewTask, chooseFile } = flow;
  return (
    <ScrollContent>
      <EmptyState {...(resultText ? { icon: CircleCheck, title: resultText } : INTRODUCTION)}>
        {resultText !== undefined && <Button label="Done" onPress={goBack} />}
        <Button
          variant={resultText ? 'text' : 'primary'}
          label={resultText ? 'Import another file' : 'Choose CSV file'}
          isBusy={previewTask.isRunning}
          onPress={chooseFile}
        />
        <View style={styles.status}>
          <TaskStatus task={previewTask} />
        </View>
      </EmptyState>
    </ScrollContent>
  );
}

export function ImportScreen(): ReactNode {
  const flow = useImport();
  // The preview links to the plans, and a purchase admits the pets that it has left out.
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const refreshPreview = useEffectEvent(() => flow.changeChoices({}));
  useEffect(() => refreshPreview(), [isSubscriber]);

  return (
    <Screen>
      <BackHeader title="Import" onBack={goBack} />
      {flow.preview ? (
        <>
          <PreviewList flow={flow} preview={flow.preview} />
          <ImportFooter flow={flow} preview={flow.preview} />
        </>
      ) : (
        <FileChooser flow={flow} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignSelf: 'stretch' } });
