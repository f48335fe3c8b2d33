import { quoteText } from '@pet-records/domain/csv/errors';
import { formatTruncatedList } from '@pet-records/domain/formatting/text';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import type { PreviewProps } from './preview-props';

const MAX_HEADER_COUNT = 8;

/** Names the columns that no field takes, and offers to keep them as text. */
export function OtherColumns({ flow, preview }: PreviewProps): ReactNode {
  const { unmappedHeaders: headers } = preview;
  if (headers.length === 0) return null;
  const headerList = formatTruncatedList(headers.map(quoteText), MAX_HEADER_COUNT);

  const hasNotes = preview.parsed.table !== 'weights';
  const isKept = hasNotes && preview.keepsOtherColumns;
  const action = {
    label: isKept ? 'Leave out' : 'Keep as notes',
    onPress: () => flow.changeChoices({ keepsOtherColumns: !isKept }),
  };
  const subject = headers.length === 1 ? 'This column' : 'These columns';
  return (
    <Banner
      tone={isKept ? 'info' : 'warning'}
      message={`${subject} ${isKept ? 'will be kept as notes' : 'won’t be imported'}: ${headerList}.`}
      action={hasNotes ? action : undefined}
    />
  );
}
