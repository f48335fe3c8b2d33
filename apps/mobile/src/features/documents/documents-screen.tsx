import { joinParts } from '@pet-records/domain/formatting/text';
import type { Attachment, Pet } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode } from 'react';

import { DocumentRow } from '../../shared/media/document-row';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { goBack, openNewRecord } from '../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../shared/navigation/table-presentations';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { FloatingButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Plus } from '../../ui/icons';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { useAttachedRecord } from './use-attached-record';

const DocumentItem = memo(function DocumentItem({ document }: { document: Attachment }): ReactNode {
  const { formatDate } = useFormatter();
  const subtitle = joinParts(formatDate(document.date), useAttachedRecord(document)?.title);
  return <DocumentRow document={document} subtitle={subtitle} isEditable />;
});

function DocumentList({ pet }: { pet: Pet }): ReactNode {
  const { formatMessage } = useFormatter();
  const documents = useAppSelector((state) =>
    selectRecordsNewestFirst(state, 'attachments', pet.id),
  );
  return (
    <Screen>
      <BackHeader
        title={joinParts(formatMessage('tables.attachments.title'), pet.name)}
        onBack={goBack}
      />
      <CardList
        data={documents}
        renderRow={(document) => <DocumentItem document={document} />}
        ListEmptyComponent={
          <EmptyState
            icon={TABLE_PRESENTATIONS.attachments.icon}
            title={formatMessage('documents.emptyTitle')}
            message={formatMessage('documents.emptyMessage')}
          />
        }
      />
      <FloatingButton
        icon={Plus}
        label={formatMessage('documents.add')}
        onPress={() => openNewRecord('attachments', pet.id)}
      />
    </Screen>
  );
}

export function DocumentsScreen(): ReactNode {
  const pet = useRoutePet();
  return pet ? <DocumentList pet={pet} /> : <NotFoundScreen />;
}
