import type { Formatter } from '../../formatting/formatter';
import type { IdentityBlock, ReportBlock, ReportContext } from '../report-model';
import { measureIdentity } from './measure-blocks';
import { BLOCK_GAP, getContentSize, LINE_HEIGHT } from './metrics';

export type PageOptions = Pick<ReportContext, 'paper' | 'formatter'>;

/** Fills pages with blocks of known height. */
export class PageWriter {
  readonly pages: ReportBlock[][] = [[]];
  readonly formatter: Formatter;
  readonly width: number;
  readonly pageHeight: number;
  remainingHeight: number;
  /** Begins each further page. */
  runningHeader: IdentityBlock | null = null;
  /** Whether the page holds nothing but `runningHeader`. */
  isPageEmpty = true;

  constructor({ paper, formatter }: PageOptions) {
    const { width, height } = getContentSize(paper);
    this.formatter = formatter;
    this.width = width;
    // Every block's height includes a gap, although the first on a page has none.
    this.pageHeight = height + BLOCK_GAP;
    this.remainingHeight = this.pageHeight;
  }

  /** Starts a page unless `height` remains on the current one. */
  reserveHeight(height: number): void {
    if (height <= this.remainingHeight || this.isPageEmpty) return;
    const header = this.runningHeader;
    this.pages.push(header ? [header] : []);
    this.remainingHeight =
      this.pageHeight - (header ? BLOCK_GAP + measureIdentity(header, this.width) : 0);
    this.isPageEmpty = true;
  }

  appendBlock(block: ReportBlock, height: number): void {
    this.reserveHeight(height);
    this.pages.at(-1)?.push(block);
    this.remainingHeight -= height;
    this.isPageEmpty = false;
  }

  formatContinuedHeading(heading: string): string {
    return this.formatter.formatMessage('reports.page.continued', { heading });
  }

  countRemainingLines(frameHeight: number): number {
    return Math.max(1, Math.floor((this.remainingHeight - frameHeight) / LINE_HEIGHT));
  }
}
