import type * as Spreadsheets from '@pet-records/domain/csv/spreadsheets';

import { loadModule } from '../tasks/load-module';

export function loadSpreadsheets(): Promise<typeof Spreadsheets> {
  return loadModule(() => import('@pet-records/domain/csv/spreadsheets'));
}
