import type { Paper } from '@pet-records/domain/reports/layout/paper';
import type { View } from 'react-native';

export interface PrintableDocument {
  /** Self-contained: iOS loads no local file into a print job. */
  html: string;
  paper: Paper;
}

/** Each method also resolves if the user cancels. `fileName` includes the extension. */
export interface DocumentPrinter {
  /** Opens the system's print sheet. */
  printDocument: (document: PrintableDocument) => Promise<void>;
  /** `null` in a browser, where only the print sheet can make a PDF. */
  sharePdf: ((document: PrintableDocument, fileName: string) => Promise<void>) | null;
  /** Shares a PNG of `view`, which must be laid out, opaque and not collapsable. */
  shareImage: (view: View, fileName: string) => Promise<void>;
}
