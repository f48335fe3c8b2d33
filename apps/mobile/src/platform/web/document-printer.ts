import { captureRef } from 'react-native-view-shot';

import type { DocumentPrinter } from '../../services/document-printer';
import { downloadBlob } from './file-exchange';

function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  // Firefox prints a blank page from a frame with `display: none`.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export function createDocumentPrinter(): DocumentPrinter {
  // Kept until the next job, since mobile browsers read the frame after `print` has returned.
  let frame: HTMLIFrameElement | undefined;
  return {
    async printDocument({ html }) {
      frame?.remove();
      frame = await loadHiddenFrame(html);
      frame.contentWindow?.print();
    },
    sharePdf: null,
    async shareImage(view, fileName) {
      const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
      downloadBlob(fileName, await response.blob());
    },
  };
}
