import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { createMessage, type Message } from '@pet-records/domain/messages/message';
import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import { findNotesField } from '@pet-records/domain/spreadsheets/columns';
import { getExcerpt } from '@pet-records/domain/spreadsheets/errors';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import type { ImportChoices } from '../../store/spreadsheets/analyze-sheets';
import type { ImportPreview } from '../../store/spreadsheets/preview-import';
import { Banner } from '../../ui/banner';
import { formatSheetHeader, type PreviewProps } from './preview-props';

const MAX_NAME_COUNT = 8;

interface Notice {
  tone: 'info' | 'warning';
  message: Message;
  offer?: { labelKey: PlainMessageKey; changes: ImportChoices };
}

function formatNames(names: readonly string[], { formatList, formatMessage }: Formatter): string {
  const texts = names.map((name) =>
    formatMessage('spreadsheets.quotedText', { text: getExcerpt(name) }),
  );
  return formatList(texts, MAX_NAME_COUNT);
}

/** Names the columns that no field takes, and offers to keep them as text. */
function listColumnNotices({ includedSheets }: ImportPreview, formatter: Formatter): Notice[] {
  return includedSheets.flatMap(
    ({ sheet, parsed, unmappedIndexes, keepsOtherColumns }): Notice[] => {
      const names = unmappedIndexes.map((index) =>
        formatSheetHeader(sheet, index, formatter.formatMessage),
      );
      if (names.length === 0) return [];
      const notesField = findNotesField(parsed.table);
      const isKept = keepsOtherColumns && notesField !== undefined;
      const parameters = { count: names.length, headers: formatNames(names, formatter) };
      const notice: Notice = {
        tone: isKept ? 'info' : 'warning',
        message: createMessage(
          `spreadsheets.notices.${isKept ? 'columnsKept' : 'columnsDropped'}`,
          parameters,
        ),
        offer: notesField && {
          labelKey: `spreadsheets.notices.${isKept ? 'dropColumns' : 'keepColumns'}`,
          changes: { keepsOtherColumns: !isKept },
        },
      };
      return [notice];
    },
  );
}

function findPetNotice({
  includedSheets,
  choices: { fillsPetDown },
}: ImportPreview): Notice | null {
  const count = includedSheets.reduce((sum, { parsed }) => sum + parsed.fillableRowCount, 0);
  if (count === 0) return null;
  return {
    tone: fillsPetDown ? 'info' : 'warning',
    message: createMessage(`spreadsheets.notices.${fillsPetDown ? 'petFilled' : 'petMissing'}`, {
      count,
    }),
    offer: {
      labelKey: `spreadsheets.notices.${fillsPetDown ? 'omitRows' : 'fillPetDown'}`,
      changes: { fillsPetDown: !fillsPetDown },
    },
  };
}

function findCellNotice({
  includedSheets,
  choices: { omitsPartialRows },
}: ImportPreview): Notice | null {
  const issues = includedSheets.flatMap(({ parsed }) => parsed.issues);
  const count = issues.filter(({ isRowKept }) => isRowKept).length;
  if (count === 0 && !omitsPartialRows) return null;
  return {
    tone: 'warning',
    message: omitsPartialRows
      ? createMessage('spreadsheets.notices.partialRowsOmitted')
      : createMessage('spreadsheets.notices.cellsMoved', { count }),
    offer: {
      labelKey: `spreadsheets.notices.${omitsPartialRows ? 'keepPartialRows' : 'omitRows'}`,
      changes: { omitsPartialRows: !omitsPartialRows },
    },
  };
}

function listWorkbookNotices(preview: ImportPreview, formatter: Formatter): Notice[] {
  const { selectedSheet, skippedSheets, plan } = preview;
  const { currency, timeZone } = plan.settings;
  const unreadSheets = skippedSheets.filter(({ table, parsed }) => table === null || parsed);
  const names = unreadSheets.map(({ sheet }) => sheet.name ?? '');
  const parameters = { count: names.length, names: formatNames(names, formatter) };
  const messages = [
    !selectedSheet &&
      names.length > 0 &&
      createMessage('spreadsheets.notices.sheetsSkipped', parameters),
    skippedSheets.length > unreadSheets.length && createMessage('spreadsheets.notices.mediaOnly'),
    currency && createMessage('spreadsheets.notices.currencyAdopted', { currency }),
    timeZone && createMessage('spreadsheets.notices.timeZoneAdopted', { timeZone }),
  ];
  return messages.flatMap((message) => (message ? { tone: 'info', message } : []));
}

/** What the import does with the parts of the file that it cannot take as they are. */
export function ImportNotices({ flow, preview }: PreviewProps): ReactNode {
  const formatter = useFormatter();
  const notices = [
    ...listWorkbookNotices(preview, formatter),
    ...listColumnNotices(preview, formatter),
    findPetNotice(preview),
    findCellNotice(preview),
  ].filter((notice) => notice !== null);
  return notices.map(({ tone, message, offer }, index) => (
    <Banner
      key={index}
      tone={tone}
      message={formatter.formatMessage(message)}
      action={
        offer && {
          label: formatter.formatMessage(offer.labelKey),
          onPress: () => flow.changeChoices(offer.changes),
        }
      }
    />
  ));
}
