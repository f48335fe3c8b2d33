import type { Formatter } from '../formatting/formatter';
import { formatCount, formatList, joinParts, truncateText } from '../formatting/text';
import type { PetRecords } from '../tables/tables';
import { paginateBlocks } from './layout/paginate';
import { choosePaper } from './layout/paper';
import type { Report, ReportContext } from './report-model';
import { createNotes } from './sections/common-blocks';
import { createCostBlocks } from './sections/costs';
import { createHealthBlocks } from './sections/health';
import { createIdentityBlock } from './sections/identity';
import {
  createAppointmentBlocks,
  createEventBlocks,
  createTrainingBlocks,
} from './sections/record-lists';
import { createSitterSheetBlocks } from './sections/sitter-sheet';
import { createVetSummaryBlocks } from './sections/vet-summary';
import { createWeightBlocks } from './sections/weights';

/** A section that has a tab in Pet Detail has that tab's name. */
const SECTIONS = {
  vetSummary: { title: 'Vet summary', createBlocks: createVetSummaryBlocks },
  sitterSheet: { title: 'Sitter sheet', createBlocks: createSitterSheetBlocks },
  events: { title: 'Events report', createBlocks: createEventBlocks },
  appointments: { title: 'Appointments report', createBlocks: createAppointmentBlocks },
  health: { title: 'Health report', createBlocks: createHealthBlocks },
  training: { title: 'Training report', createBlocks: createTrainingBlocks },
  weights: { title: 'Weights report', createBlocks: createWeightBlocks },
  costs: { title: 'Costs report', createBlocks: createCostBlocks },
};

export type ReportSection = keyof typeof SECTIONS;
export const REPORT_SECTIONS = Object.keys(SECTIONS) as ReportSection[];

/** Keeps the footer on one line, and a file name under 255 bytes. */
const MAX_SUBJECT_LENGTH = 25;
/** Characters that a file system or a file URI reserves. */
// eslint-disable-next-line no-control-regex -- Control characters are among them.
const RESERVED_CHARACTERS_PATTERN = /[\u0000-\u0020"#%*./:<>?[\\\]^`{|}]+/g;

/** "Miso", "Miso and Pip" or "6 pets". */
function formatSubject(pets: readonly PetRecords[]): string {
  const names = formatList(pets.map(({ pet }) => pet.name));
  return pets.length > 1 && names.length > MAX_SUBJECT_LENGTH
    ? formatCount(pets.length, 'pet')
    : truncateText(names, MAX_SUBJECT_LENGTH);
}

/** Puts a no-break space before AM and PM, so that no table cell wraps within a time. */
function preventTimeBreaks(formatter: Formatter): Formatter {
  const replaceSpace = (text: string): string => text.replace(/ (?=[AP]M$)/, '\u00a0');
  return {
    ...formatter,
    formatTime: (time) => replaceSpace(formatter.formatTime(time)),
    formatDateTime: (dateTime) => replaceSpace(formatter.formatDateTime(dateTime)),
  };
}

export function createReport(
  section: ReportSection,
  pets: readonly PetRecords[],
  context: ReportContext,
): Report {
  const { formatter, time } = context;
  const { title, createBlocks } = SECTIONS[section];
  const blocksByPet = pets.map((records) => {
    const blocks = createBlocks(records, { ...context, formatter: preventTimeBreaks(formatter) });
    const emptyText = blocks.length === 0 ? 'There are no records for these dates.' : null;
    return [
      createIdentityBlock(records, title, context),
      ...blocks,
      ...createNotes('Nothing recorded', emptyText),
    ];
  });
  const subject = formatSubject(pets);
  const paper = choosePaper(formatter.options.locale);
  return {
    title: `${subject} – ${title}`,
    fileName: `${subject} ${title} ${time.today}`.replace(RESERVED_CHARACTERS_PATTERN, ' ').trim(),
    footer: joinParts(subject, title, `Created ${formatter.formatDate(time.today)}`),
    paper,
    pages: paginateBlocks(blocksByPet, paper),
  };
}

export function formatPageNumber(report: Report, pageIndex: number): string {
  return `Page ${pageIndex + 1} of ${report.pages.length}`;
}
