import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { renderReportHtml } from '@pet-records/domain/reports/html/render-html';
import type { Report } from '@pet-records/domain/reports/report-model';
import { useState } from 'react';
import type { View } from 'react-native';

import type { PrintableDocument } from '../../services/document-printer';
import { useServices } from '../../services/services-context';
import { type Action, useAction } from '../../shared/actions/use-action';
import { useFormatter } from '../../store/hooks';
import { runIncrementalTask, type TimeSlicer } from '../../store/tasks/time-slicer';
import { useShowToast } from '../../ui/overlays/toast';

type OutputKind = 'print' | 'pdf' | 'image';

/** A page to mount at paper size. `onReady` must receive its view once that is laid out. */
export interface PageCapture {
  pageIndex: number;
  onReady: (view: View) => void;
}

interface ReportOutput {
  action: Action;
  runningOutput: OutputKind | null;
  capture: PageCapture | null;
  pdfLabel: string;
  printReport: () => void;
  exportPdf: () => void;
  sharePageImage: (pageIndex: number) => void;
}

/** Prints and shares `report`, one output at a time. A failure shows in a toast. */
export function useReportOutput(report: Report): ReportOutput {
  const { printer } = useServices();
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const action = useAction();
  const [runningOutput, setRunningOutput] = useState<OutputKind | null>(null);
  const [capture, setCapture] = useState<PageCapture | null>(null);

  function runOutput(
    kind: OutputKind,
    work: (reportProgressAndYield: TimeSlicer) => Promise<void>,
  ): void {
    action.runAction(async ({ reportProgressAndYield }) => {
      setRunningOutput(kind);
      try {
        await work(reportProgressAndYield);
      } catch (error) {
        console.warn(`The report output ${kind} failed`, error);
        throw new UserFacingError(createMessage(`reports.preview.errors.${kind}`), {
          cause: error,
        });
      } finally {
        setRunningOutput(null);
        setCapture(null);
      }
    });
  }

  async function renderDocument(reportProgressAndYield: TimeSlicer): Promise<PrintableDocument> {
    const html = await runIncrementalTask(
      renderReportHtml(report),
      'reports.preview.preparing',
      reportProgressAndYield,
    );
    return { html, paper: report.paper };
  }

  async function printReport(reportProgressAndYield: TimeSlicer): Promise<void> {
    await printer.printDocument(await renderDocument(reportProgressAndYield));
  }

  async function exportPdf(reportProgressAndYield: TimeSlicer): Promise<void> {
    const document = await renderDocument(reportProgressAndYield);
    if (printer.sharePdf) return printer.sharePdf(document, `${report.fileName}.pdf`);
    showToast({ message: formatMessage('reports.preview.savePdfHint') });
    return printer.printDocument(document);
  }

  async function sharePageImage(pageIndex: number): Promise<void> {
    const view = await new Promise<View>((onReady) => setCapture({ pageIndex, onReady }));
    const baseName = report.formatter.formatMessage('reports.preview.imageName', {
      name: report.fileName,
      number: String(pageIndex + 1),
    });
    await printer.shareImage(view, `${baseName}.png`);
  }

  return {
    action,
    runningOutput,
    capture,
    pdfLabel: formatMessage(
      printer.sharePdf ? 'reports.preview.sharePdf' : 'reports.preview.savePdf',
    ),
    printReport: () => runOutput('print', printReport),
    exportPdf: () => runOutput('pdf', exportPdf),
    sharePageImage: (pageIndex) => runOutput('image', () => sharePageImage(pageIndex)),
  };
}
