import type { DocumentPrinter } from '../../services/document-printer';

export function createDocumentPrinter(): DocumentPrinter {
  return {};
}
