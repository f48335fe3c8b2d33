import { renderReportHtml } from '@pet-records/domain/reports/html/render-html';
import type { Report } from '@pet-records/domain/reports/report-model';
import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../records/services-context';
import type { PrintableDocument } from '../../services/document-printer';
import { useFormatter } from '../../store/hooks';
import { useShowToast } from '../../ui/overlays/toast';

const ERROR_MESSAGES = {
  print: 'Couldn’t print this report. Please try again.',
  pdf: 'Couldn’t make the PDF. Check that this device has free storage, then try again.',
  image: 'Couldn’t make the image. Please try again.',
};

type JobKind = keyof typeof ERROR_MESSAGES;

/** A page to mount at paper size. `onReady` must receive its view once that is laid out. */
export interface PageCapture {
  pageIndex: number;
  onReady: (view: View) => void;
}

interface ReportOutput {
  activeJob: JobKind | null;
  capture: PageCapture | null;
  pdfLabel: string;
  printReport: () => void;
  exportPdf: () => void;
  sharePageImage: (pageIndex: number) => void;
}

/** Prints and shares `report`, one job at a time. A failure shows in a toast. */
export function useReportOutput(report: Report): ReportOutput {
  const { printer } = useServices();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const [activeJob, setActiveJob] = useState<JobKind | null>(null);
  const [capture, setCapture] = useState<PageCapture | null>(null);
  // A ref, because a second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runJob(kind: JobKind, performJob: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setActiveJob(kind);
    try {
      await performJob();
    } catch (error) {
      console.warn(`A report job of kind ${kind} failed`, error);
      showToast({ message: ERROR_MESSAGES[kind] });
    } finally {
      isRunningRef.current = false;
      setActiveJob(null);
      setCapture(null);
    }
  }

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
    await printer.shareImage(view, `${report.fileName} page ${pageIndex + 1}.png`);
  }

  return {
    activeJob,
    capture,
    pdfLabel: printer.sharePdf ? 'Share PDF' : 'Save PDF',
    printReport: () => void runJob('print', () => printer.printDocument(renderDocument())),
    exportPdf: () => void runJob('pdf', exportPdf),
    sharePageImage: (pageIndex) => void runJob('image', () => sharePageImage(pageIndex)),
  };
}
