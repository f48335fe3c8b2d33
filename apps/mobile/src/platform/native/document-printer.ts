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

/** Writes a new file: the recipient sees its name, and Expo Go on Android may not read a module's own. */
async function shareBase64(content: string, fileName: string, mimeType: string): Promise<void> {
  const sharedFile = allocateSharedFile(fileName);
  sharedFile.write(content, { encoding: 'base64' });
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
      const { base64 } = await printToFileAsync({ ...toPrintOptions(document), base64: true });
      if (!base64) throw new Error('printToFileAsync returned no base64 content');
      await shareBase64(base64, fileName, 'application/pdf');
    },
    async shareImage(view, fileName) {
      // The default iOS strategy can return a blank image of a view that is not fully on screen.
      const base64 = await captureRef(view, {
        format: 'png',
        result: 'base64',
        useRenderInContext: true,
      });
      await shareBase64(base64, fileName, 'image/png');
    },
  };
}
