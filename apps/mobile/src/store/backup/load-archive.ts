import type * as Archive from '@pet-records/domain/backup/archive';

import { loadModule } from '../tasks/load-module';

export function loadArchive(): Promise<typeof Archive> {
  return loadModule(() => import('@pet-records/domain/backup/archive'));
}
