import { renderReportHtml } from '@pet-records/domain/reports/html/render-html';
import type { Report } from '@pet-records/domain/reports/report-model';
import { useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../services/services-context';
import { useExclusiveAction } from '../../shared/actions/use-exclusive-action';
import type { PrintableDocument } from '../../services/document-printer';
import { useFormatter } from '../../store/hooks';
import { useShowToast } from '../../ui/overlays/toast';

const ERROR_MESSAGES = {
  print: 'Couldn’t print this report. Try again.',
  pdf: 'Couldn’t make the PDF. Check that this device has free storage, then try again.',
  image: 'Couldn’t make the image. Try again.',
};

type ActionName = keyof typeof ERROR_MESSAGES;

/** A page to mount at paper size. `onReady` must receive its view once that is laid out. */
export interface PageCapture {
  pageIndex: number;
  onReady: (view: View) => void;
}

interface ReportOutput {
  runningAction: ActionName | null;
  capture: PageCapture | null;
  pdfLabel: string;
  printReport: () => void;
  exportPdf: () => void;
  sharePageImage: (pageIndex: number) => void;
}

/** Prints and shares `report`, one action at a time. A failure shows in a toast. */
export function useReportOutput(report: Report): ReportOutput {
  const { printer } = useServices();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const [capture, setCapture] = useState<PageCapture | null>(null);
  const { runningAction, runAction } = useExclusiveAction<ActionName>((error, name) => {
    console.warn(`The report action ${name} failed`, error);
    showToast({ message: ERROR_MESSAGES[name] });
  });

  function renderDocument(): PrintableDocument {
    return { html: renderReportHtml(report, formatter), paper: report.paper };
  }

  function exportPdf(): Promise<void> {
    if (printer.sharePdf) return printer.sharePdf(renderDocument(), `${report.fileName}.pdf`);
    showToast({ message: 'Choose “Save as PDF” as the printer.' });
    return printer.printDocument(renderDocument());
  }

  async function sharePageImage(pageIndex: number): Promise<void> {
    const view = await new Promise<View>((onReady) => setCapture({ pageIndex, onReady }));
    const fileName = `${report.fileName} page ${pageIndex + 1}.png`;
    await printer.shareImage(view, fileName).finally(() => setCapture(null));
  }

  return {
    runningAction,
    capture,
    pdfLabel: printer.sharePdf ? 'Share PDF' : 'Save PDF',
    printReport: () => runAction('print', () => printer.printDocument(renderDocument())),
    exportPdf: () => runAction('pdf', exportPdf),
    sharePageImage: (pageIndex) => runAction('image', () => sharePageImage(pageIndex)),
  };
}
