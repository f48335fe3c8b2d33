import { loadCatalog } from '@pet-records/domain/messages/catalogs';
import { renderReportHtml } from '@pet-records/domain/reports/html/render-html';
import { runToCompletion } from '@pet-records/domain/utilities/incremental-task';
import { expect, it } from 'vitest';

import { createSampleHousehold } from '../../../../../dev/sample-data/sample-household';
import { launchStore } from '../../../../../test/support/store';
import { buildReport } from './build-report';
import { parseReportRequest } from './report-request';

const { rows, pets } = createSampleHousehold('2027-01-07T09:00');
const { store } = await launchStore({ rows });

it.each([
  ['en', '4.25 kg'],
  ['de', '4,25 kg'],
  ['ja', '4.25 kg'],
])(
  'prints a vet summary in %s while the app stays in English',
  async (language, expectedWeight) => {
    const request = parseReportRequest({ petId: pets.miso.id, language }, '2027-01-07');
    const report = await store.dispatch(buildReport(request));
    const { reports, lists } = (await loadCatalog(language)).messages;
    const [identity] = report.pages[0];
    expect(identity.title).toBe(reports.sections.vetSummary.title);
    expect(identity.description).toContain(lists.defaults.Cat);
    expect(identity.facts.at(-1).value).toContain(expectedWeight);
    expect(report.paper.width).toBe(612);
    expect(runToCompletion(renderReportHtml(report))).toContain(`<html lang="${language}">`);
    expect(store.getState().catalog.language).toBe('en');
  },
);
