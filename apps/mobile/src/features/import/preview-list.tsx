import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { Icon } from '../../ui/icon';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { ImportOptions } from './import-options';
import { ImportSummary } from './import-summary';
import type { PreviewProps } from './preview-props';

/** The options and the outcome, followed by the rows that cannot be imported, however many. */
export function PreviewList({ flow, preview }: PreviewProps): ReactNode {
  const { formatCount } = useFormatter();
  const { file, sheet, questions, rowErrors } = preview;
  const header = (
    <>
      <VStack gap="lg">
        <CardRows>
          <ListRow
            title={file.name}
            subtitle={formatCount(sheet.rows.length, 'row')}
            leading={<Icon source={FileSpreadsheet} size={24} color="primary" />}
            trailing={
              <Button
                variant="text"
                label="Change"
                accessibilityLabel="Change file"
                onPress={flow.chooseFile}
              />
            }
          />
        </CardRows>
        <ImportOptions flow={flow} preview={preview} />
      </VStack>
      {questions.length === 0 && <ImportSummary preview={preview} />}
      {rowErrors.length > 0 && <SectionHeading title="Rows left out" color="error" />}
    </>
  );
  return (
    <CardList
      data={rowErrors}
      ListHeaderComponent={header}
      renderRow={(item) => <ListRow title={`Line ${item.lineNumber}`} subtitle={item.message} />}
    />
  );
}
