import type { DocumentPrinter } from '../../apps/mobile/src/services/document-printer';

export type FakeDocumentPrinter = DocumentPrinter;

export function createFakeDocumentPrinter(): FakeDocumentPrinter {
  return {};
}
