import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { decodeMessage } from '@pet-records/domain/messages/message';
import * as v from 'valibot';
import { expect, it } from 'vitest';

import { parseReportRequest, reportRequestSchema } from './report-request';

const TODAY = '2027-01-07';

it.each([
  ['health', 'health'],
  ['photos', 'vetSummary'],
  ['constructor', 'vetSummary'],
  [undefined, 'vetSummary'],
])('opens section %s as %s', (section, expectedSection) => {
  expect(parseReportRequest({ petId: 'a', section }, TODAY)).toMatchObject({
    section: expectedSection,
    petIds: ['a'],
    period: 'allTime',
  });
});

it.each([
  [{ startDate: null }, { startDate: ['Choose a valid date between 1800 and 2199.'] }],
  [{ endDate: '2027-02-30' }, { endDate: ['Choose a valid date between 1800 and 2199.'] }],
  [{ endDate: '2027-01-06' }, { endDate: ['Choose a date on or after the first day.'] }],
  [{ endDate: '2027-04-09' }, { endDate: ['A sitter sheet covers up to 92 days.'] }],
])('refuses %j in the form, and replaces it in a link', (dates, expectedErrors) => {
  const defaults = parseReportRequest({ section: 'sitterSheet' }, TODAY);
  const { issues } = v.safeParse(reportRequestSchema, { ...defaults, ...dates });
  const formattedIssues = issues.map((issue) => ({
    ...issue,
    message: formatEnglishMessage(decodeMessage(issue.message)),
  }));
  expect(v.flatten(formattedIssues).nested).toEqual(expectedErrors);
  expect(parseReportRequest({ section: 'sitterSheet', ...dates }, TODAY)).toMatchObject({
    startDate: TODAY,
    endDate: '2027-01-13',
  });
});

it('ignores invalid dates while they are hidden', () => {
  expect(v.is(reportRequestSchema, { ...parseReportRequest({}, TODAY), startDate: null })).toBe(
    true,
  );
});
