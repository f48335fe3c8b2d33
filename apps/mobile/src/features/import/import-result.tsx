import type { ImportPlan } from '@pet-records/domain/spreadsheets/planning/import-plan';
import type { ReactNode } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { useFormatter } from '../../store/hooks';
import { countImportedRows } from '../../store/spreadsheets/preview-import';
import { Button } from '../../ui/button';
import { CircleCheck } from '../../ui/icons';
import { ScrollContent } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { FlowStatus } from './import-footer';
import type { PreviewProps } from './preview-props';

export function ImportResult({
  flow,
  preview,
  plan,
}: PreviewProps & { plan: ImportPlan }): ReactNode {
  const { formatMessage, formatList } = useFormatter();
  const { sheetIndex } = preview.choices;
  const sheetCount = preview.source.sheets.length;
  const countTexts = plan.outcomes.flatMap(({ table, addedCount, updatedCount }) => {
    const count = addedCount + updatedCount;
    return count > 0 ? formatMessage(`tables.${table}.count`, { count }) : [];
  });
  return (
    <ScrollContent>
      <EmptyState
        icon={CircleCheck}
        title={formatMessage('spreadsheets.import.imported', { count: countImportedRows(plan) })}
        message={formatList(countTexts)}
      >
        <Button label={formatMessage('spreadsheets.import.done')} onPress={goBack} />
        <Button
          variant="tonal"
          label={formatMessage('spreadsheets.import.undo')}
          isBusy={flow.writeAction.isRunning}
          onPress={flow.undoSave}
        />
        {typeof sheetIndex === 'number' && sheetCount > 1 && (
          <Button
            variant="text"
            label={formatMessage('spreadsheets.import.anotherSheet')}
            onPress={() => flow.changeSheet((sheetIndex + 1) % sheetCount)}
          />
        )}
        <Button
          variant="text"
          label={formatMessage('spreadsheets.import.anotherFile')}
          isBusy={flow.previewAction.isRunning}
          onPress={flow.chooseFile}
        />
      </EmptyState>
      <FlowStatus flow={flow} />
    </ScrollContent>
  );
}
