/** A section that has a tab in Pet Detail has that tab's name. */
export const REPORT_SECTIONS = [
  'vetSummary',
  'sitterSheet',
  'vaccinationRecord',
  'observations',
  'events',
  'appointments',
  'health',
  'training',
  'weights',
  'costs',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const MAX_SITTER_DAY_COUNT = 92;
