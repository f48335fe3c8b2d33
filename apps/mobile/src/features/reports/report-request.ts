import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  isCalendarDate,
} from '@pet-records/domain/calendar/calendar-date';
import { COST_RANGE_OPTIONS, getCostDateRange } from '@pet-records/domain/costs/cost-ranges';
import { REPORT_SECTIONS, type ReportSection } from '@pet-records/domain/reports/create-report';
import { MAX_SITTER_DAY_COUNT } from '@pet-records/domain/reports/sections/sitter-sheet';
import * as v from 'valibot';

export const PERIOD_OPTIONS = [
  ...COST_RANGE_OPTIONS,
  { value: 'custom', label: 'Custom' },
] as const;
const DEFAULT_SITTER_DAY_COUNT = 7;

/** What the user chooses. The dates apply only if `hasCustomDates`. */
export type ReportRequest = {
  startDate: CalendarDate;
  endDate: CalendarDate;
  section: ReportSection;
  /** Only a sitter sheet uses more than the first. */
  petIds: string[];
  period: (typeof PERIOD_OPTIONS)[number]['value'];
};

export type ReportParameters = Partial<Record<keyof ReportRequest | 'petId', string>>;

export function hasCustomDates({
  section,
  period,
}: Pick<ReportRequest, 'section' | 'period'>): boolean {
  return section === 'sitterSheet' || period === 'custom';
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
  if (!isCalendarDate(request[field])) return 'Choose a valid date between 1800 and 2199.';
  if (field === 'startDate' || !isCalendarDate(startDate)) return null;
  if (endDate < startDate) return 'Choose a date on or after the first day.';
  const isTooLong =
    section === 'sitterSheet' && countDaysBetween(startDate, endDate) >= MAX_SITTER_DAY_COUNT;
  return isTooLong ? `A sitter sheet covers up to ${MAX_SITTER_DAY_COUNT} days.` : null;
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
    period: v.picklist(PERIOD_OPTIONS.map(({ value }) => value)),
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
    period: PERIOD_OPTIONS.find(({ value }) => value === parameters.period)?.value ?? 'allTime',
    ...getDefaultDates(section, today),
  };
  const { startDate = defaults.startDate, endDate = defaults.endDate } = parameters;
  const result = v.safeParse(reportRequestSchema, { ...defaults, startDate, endDate });
  return result.success ? result.output : defaults;
}
