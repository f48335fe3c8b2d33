import type { MessageFormatter } from '@pet-records/domain/messages/message-formatter';
import type { Ambiguity } from '@pet-records/domain/spreadsheets/errors';
import type { Sheet } from '@pet-records/domain/spreadsheets/files/sheet';

import type { ImportPreview } from '../../store/spreadsheets/preview-import';
import type { ImportFlow } from './use-import';

export interface PreviewProps {
  flow: ImportFlow;
  preview: ImportPreview;
}

export function formatQuestion(
  { questions }: ImportPreview,
  question: Ambiguity,
  formatMessage: MessageFormatter,
): string | undefined {
  const reason = questions.find((issue) => issue.question === question)?.reason;
  return reason && formatMessage(reason);
}

export function formatSheetHeader(
  { headers }: Sheet,
  index: number,
  formatMessage: MessageFormatter,
): string {
  const header = headers[index] ?? '';
  return header || formatMessage('spreadsheets.unnamedColumn', { number: index + 1 });
}
