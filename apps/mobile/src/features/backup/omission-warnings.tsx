import type { BackupOmissions } from '@pet-records/domain/backup/write-backup';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';

/** Says what a written backup lacks. */
export function OmissionWarnings({ omissions }: { omissions: BackupOmissions }): ReactNode {
  const { formatMessage } = useFormatter();
  const hasUnreadableShards = useAppSelector((state) => state.storage.unreadableKeys.length > 0);
  const [fileCount, rowCount] = [omissions.omittedFileIds.length, omissions.invalidRows.length];
  return [
    fileCount > 0 && formatMessage('backup.omissions.files', { count: fileCount }),
    rowCount > 0 && formatMessage('backup.omissions.rows', { count: rowCount }),
    hasUnreadableShards && formatMessage('backup.omissions.shards'),
  ].map((warning) => warning && <Banner key={warning} tone="warning" message={warning} />);
}
