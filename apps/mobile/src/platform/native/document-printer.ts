import { File } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { DocumentPrinter, PrintableDocument } from '../../services/document-printer';
import { allocateSharedFile } from './files';

/** iOS rejects with this code when the user closes the print sheet. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

function toPrintOptions({
  html,
  paper: { width, height, margin },
}: PrintableDocument): FilePrintOptions {
  return {
    html,
    width,
    height,
    // Read by iOS only. Android takes the margins from the document's `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise scale the text by the system's font size, and overflow the pages.
    textZoom: 100,
  };
}

/** Renames the temporary file, since the recipient sees its name. */
async function shareTemporaryFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  const sharedFile = allocateSharedFile(fileName);
  await new File(uri).move(sharedFile);
  await shareAsync(sharedFile.uri, { mimeType, dialogTitle: fileName });
}

export function createDocumentPrinter(): DocumentPrinter {
  return {
    async printDocument(document) {
      try {
        await printAsync(toPrintOptions(document));
      } catch (error) {
        if ((error as { code?: string }).code !== PRINT_CANCELED_CODE) throw error;
      }
    },
    async sharePdf(document, fileName) {
      const { uri } = await printToFileAsync(toPrintOptions(document));
      await shareTemporaryFile(uri, fileName, 'application/pdf');
    },
    async shareImage(view, fileName) {
      // The default iOS strategy can return a blank image of a view that is not fully on screen.
      const location = await captureRef(view, { format: 'png', useRenderInContext: true });
      // iOS returns a path, and Android a URI.
      await shareTemporaryFile(location.replace(/^\//, 'file:///'), fileName, 'image/png');
    },
  };
}
