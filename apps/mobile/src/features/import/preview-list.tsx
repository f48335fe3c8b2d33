import { type ReactNode, useMemo } from 'react';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { Icon } from '../../ui/icon';
import { FileSpreadsheet } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { ImportOptions } from './import-options';
import { ImportSummary, SampleRows } from './import-summary';
import type { PreviewProps } from './preview-props';
import { describeReviewRow, listReviewRows } from './review-rows';

/** The options and the outcome, followed by the rows that need a look, however many. */
export function PreviewList({ flow, preview }: PreviewProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { source, includedSheets, questions } = preview;
  const reviewRows = useMemo(() => listReviewRows(preview), [preview]);
  const count = source.sheets.reduce((sum, { rows }) => sum + rows.length, 0);
  const header = (
    <>
      <VStack gap="lg">
        <CardRows>
          <ListRow
            title={source.file.name}
            subtitle={formatMessage('spreadsheets.import.rowCount', { count })}
            leading={<Icon source={FileSpreadsheet} size={24} color="primary" />}
            trailing={
              <Button
                variant="text"
                label={formatMessage('spreadsheets.import.change')}
                accessibilityLabel={formatMessage('spreadsheets.import.changeFile')}
                onPress={flow.chooseFile}
              />
            }
          />
        </CardRows>
        <ImportOptions flow={flow} preview={preview} />
      </VStack>
      {questions.length === 0 && includedSheets.length > 0 && (
        <>
          <ImportSummary flow={flow} preview={preview} />
          <SampleRows preview={preview} />
        </>
      )}
      {reviewRows.length > 0 && (
        <SectionHeading
          title={formatMessage('spreadsheets.summary.reviewHeading')}
          color="warning"
        />
      )}
    </>
  );
  return (
    <CardList
      data={reviewRows}
      ListHeaderComponent={header}
      renderRow={(row) => <ListRow {...describeReviewRow(row, formatter)} />}
    />
  );
}
