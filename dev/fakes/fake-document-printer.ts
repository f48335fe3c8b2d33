import type {
  DocumentPrinter,
  PrintableDocument,
} from '../../apps/mobile/src/services/document-printer';

interface FakeDocumentPrinter extends DocumentPrinter {
  /** Every request, oldest first. */
  jobs: { kind: 'print' | 'pdf' | 'image'; document?: PrintableDocument; fileName?: string }[];
}

export function createFakeDocumentPrinter(): FakeDocumentPrinter {
  const jobs: FakeDocumentPrinter['jobs'] = [];
  function recordJob(job: (typeof jobs)[number]): Promise<void> {
    jobs.push(job);
    return Promise.resolve();
  }
  return {
    jobs,
    printDocument: (document) => recordJob({ kind: 'print', document }),
    sharePdf: (document, fileName) => recordJob({ kind: 'pdf', document, fileName }),
    shareImage: (_view, fileName) => recordJob({ kind: 'image', fileName }),
  };
}
