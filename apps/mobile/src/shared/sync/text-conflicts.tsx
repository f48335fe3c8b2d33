import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import { getFieldText, type TextConflict } from '@pet-records/domain/sync/text-conflicts';
import type { Row, TableName } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { discardConflictingText, keepConflictingText } from '../../store/sync/text-conflicts';
import type { RowReference } from '../../store/tables/partition';
import { selectStoredRow } from '../../store/tables/row-selectors';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { TriangleAlert } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAction } from '../actions/use-action';

/** For the rows that have several multi-line fields. */
const TITLE_KEYS: Record<string, PlainMessageKey | undefined> = {
  careInstructions: 'sync.conflict.title.careInstructions',
  medicalAlerts: 'sync.conflict.title.medicalAlerts',
  notes: 'sync.conflict.title.notes',
  vetContact: 'sync.conflict.title.vetContact',
};

interface TextConflictsProps {
  table: TableName;
  row: RowReference;
  /** Called once `text` is stored. An open editor must add it to its input with `appendKeptText`. */
  onTextKept?: (field: string, text: string) => void;
  style?: StyleProp<ViewStyle>;
}

function TextVersion({ labelKey, text }: { labelKey: PlainMessageKey; text: string }): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <VStack>
      <Text variant="caption" color="textMuted">
        {formatMessage(labelKey)}
      </Text>
      <Text selectable>{text || formatMessage('sync.conflict.emptyText')}</Text>
    </VStack>
  );
}

function ConflictCard({
  table,
  row,
  conflict,
  onTextKept,
}: TextConflictsProps & { row: Row; conflict: TextConflict }): ReactNode {
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const { field, text } = conflict;

  function keepText(): void {
    runAction(async ({ dispatch }) => {
      await dispatch(keepConflictingText(table, row, conflict));
      onTextKept?.(field, text);
    });
  }

  function discardText(): void {
    runAction(({ dispatch }) => dispatch(discardConflictingText(table, row, conflict)));
  }

  return (
    <Card>
      <VStack gap="md">
        <HStack gap="sm">
          <Icon source={TriangleAlert} color="warning" />
          <Text variant="strong" style={layoutStyles.fill}>
            {formatMessage(TITLE_KEYS[field] ?? 'sync.conflict.title.text')}
          </Text>
        </HStack>
        <TextVersion labelKey="sync.conflict.savedText" text={getFieldText(row, field)} />
        <TextVersion labelKey="sync.conflict.otherText" text={text} />
        <HStack gap="sm" style={layoutStyles.wrap}>
          <Button variant="tonal" label={formatMessage('sync.conflict.keep')} onPress={keepText} />
          <Button
            variant="text"
            label={formatMessage('sync.conflict.discard')}
            onPress={discardText}
          />
        </HStack>
      </VStack>
    </Card>
  );
}

/** The texts of `row` that lost a merge. Renders nothing if there is none, or `row` is not stored. */
export function TextConflicts({ style, ...props }: TextConflictsProps): ReactNode {
  const storedRow = useAppSelector((state) => selectStoredRow(state, props.table, props.row));
  if (!storedRow?.textConflicts) return null;
  return (
    <VStack gap="sm" style={style}>
      {storedRow.textConflicts.map((conflict) => (
        <ConflictCard
          key={conflict.field + conflict.text}
          {...props}
          row={storedRow.row}
          conflict={conflict}
        />
      ))}
    </VStack>
  );
}
