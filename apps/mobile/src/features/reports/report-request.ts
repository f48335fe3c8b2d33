import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  isCalendarDate,
} from '@pet-records/domain/calendar/calendar-date';
import { COST_RANGES, getCostDateRange } from '@pet-records/domain/costs/cost-ranges';
import { type Language, LANGUAGES } from '@pet-records/domain/messages/languages';
import { encodeMessage } from '@pet-records/domain/messages/message';
import {
  MAX_SITTER_DAY_COUNT,
  REPORT_SECTIONS,
  type ReportSection,
} from '@pet-records/domain/reports/report-sections';
import * as v from 'valibot';

export const PERIODS = [...COST_RANGES, 'custom'] as const;
const DEFAULT_SITTER_DAY_COUNT = 7;

/** What the user chooses. The dates apply only if `hasCustomDates`. */
export type ReportRequest = {
  startDate: CalendarDate;
  endDate: CalendarDate;
  section: ReportSection;
  /** Only a sitter sheet uses more than the first. */
  petIds: string[];
  period: (typeof PERIODS)[number];
  /** Only an Observations report reads it. It is empty for all types. */
  typeId: string;
  /** Only a Health report reads it. */
  listsDoses: boolean;
  /** `undefined` for the app's language. */
  language?: Language;
};

export type ReportParameters = Partial<Record<keyof ReportRequest | 'petId', string>>;

export function hasPeriod(section: ReportSection): boolean {
  return section !== 'sitterSheet' && section !== 'vaccinationRecord';
}

export function hasCustomDates({
  section,
  period,
}: Pick<ReportRequest, 'section' | 'period'>): boolean {
  return section === 'sitterSheet' || (hasPeriod(section) && period === 'custom');
}

/** The coming week for a sitter sheet, and the past 12 months otherwise. */
export function getDefaultDates(section: ReportSection, today: CalendarDate): DateRange {
  return section === 'sitterSheet'
    ? { startDate: today, endDate: addDays(today, DEFAULT_SITTER_DAY_COUNT - 1) }
    : getCostDateRange('twelveMonths', today);
}

export function getDateRange(request: ReportRequest, today: CalendarDate): DateRange {
  const { period, startDate, endDate } = request;
  return period === 'custom' || hasCustomDates(request)
    ? { startDate, endDate }
    : getCostDateRange(period, today);
}

function findDateError(request: ReportRequest, field: keyof DateRange): string | null {
  const { section, startDate, endDate } = request;
  if (!hasCustomDates(request)) return null;
  if (!isCalendarDate(request[field])) return encodeMessage('reports.form.invalidDate');
  if (field === 'startDate' || !isCalendarDate(startDate)) return null;
  if (endDate < startDate) return encodeMessage('reports.form.endBeforeStart');
  const isTooLong =
    section === 'sitterSheet' && countDaysBetween(startDate, endDate) >= MAX_SITTER_DAY_COUNT;
  return isTooLong
    ? encodeMessage('reports.form.sitterLimit', { count: MAX_SITTER_DAY_COUNT })
    : null;
}

function checkDate(field: keyof DateRange): v.GenericValidation<ReportRequest> {
  return v.forward(
    v.check(
      (request: ReportRequest) => findDateError(request, field) === null,
      ({ input }) => findDateError(input, field) ?? '',
    ),
    [field],
  );
}

// A date input that has been cleared yields `null`.
const dateTextSchema = v.fallback(v.string(), '');

export const reportRequestSchema: v.GenericSchema<ReportRequest> = v.pipe(
  v.object({
    section: v.picklist(REPORT_SECTIONS),
    petIds: v.array(v.string()),
    period: v.picklist(PERIODS),
    typeId: v.string(),
    listsDoses: v.boolean(),
    language: v.optional(v.picklist(LANGUAGES)),
    startDate: dateTextSchema,
    endDate: dateTextSchema,
  }),
  checkDate('startDate'),
  checkDate('endDate'),
);

/** An absent or invalid parameter takes its default. A tab with no report gets the vet summary. */
export function parseReportRequest(
  parameters: ReportParameters,
  today: CalendarDate,
): ReportRequest {
  const section = REPORT_SECTIONS.find((name) => name === parameters.section) ?? 'vetSummary';
  const defaults: ReportRequest = {
    section,
    petIds: String(parameters.petIds ?? parameters.petId ?? '').split(','),
    period: PERIODS.find((period) => period === parameters.period) ?? 'allTime',
    typeId: String(parameters.typeId ?? ''),
    listsDoses: parameters.listsDoses === 'true',
    language: LANGUAGES.find((language) => language === parameters.language),
    ...getDefaultDates(section, today),
  };
  const { startDate = defaults.startDate, endDate = defaults.endDate } = parameters;
  const result = v.safeParse(reportRequestSchema, { ...defaults, startDate, endDate });
  return result.success ? result.output : defaults;
}
