import type { Pet } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { DateField } from '../../shared/forms/date-time-fields';
import { EditorLayout } from '../../shared/forms/editor-layout';
import { createPastDateSchema } from '../../shared/forms/form-schemas';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { DocumentDraftList } from '../../shared/media/document-draft-list';
import { DocumentPicker } from '../../shared/media/document-picker';
import { useDocumentDrafts } from '../../shared/media/use-document-drafts';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { MAX_PDF_MEGABYTES } from '../../store/media/add-document';
import { FileText } from '../../ui/icons';
import { EmptyState } from '../../ui/status-views';

function AddDocumentsForm({ pet }: { pet: Pet }): ReactNode {
  const { formatMessage } = useFormatter();
  const today = useAppSelector(selectToday);
  const documentDrafts = useDocumentDrafts();
  const hasDrafts = documentDrafts.drafts.length > 0;
  const form = useEditorForm({
    schema: v.object({ date: createPastDateSchema(today) }),
    initialValues: { date: today },
    hasExternalChanges: hasDrafts,
    onSave: ({ date }) => documentDrafts.savePetDrafts(pet.id, date),
  });
  return (
    <EditorLayout
      title={formatMessage('documents.add')}
      subtitle={formatMessage('editor.forPet', { name: pet.name })}
      form={form}
    >
      <DocumentPicker isSaving={form.formState.isSubmitting} onPick={documentDrafts.addDrafts} />
      <DocumentDraftList documentDrafts={documentDrafts} />
      {hasDrafts ? (
        <DateField control={form.control} name="date" label={formatMessage('common.date')} />
      ) : (
        <EmptyState
          icon={FileText}
          title={formatMessage('documents.noneChosen')}
          message={formatMessage('documents.limits', { maxMegabytes: MAX_PDF_MEGABYTES })}
        />
      )}
    </EditorLayout>
  );
}

export function AddDocumentsScreen(): ReactNode {
  const pet = useRoutePet();
  return pet ? <AddDocumentsForm pet={pet} /> : <NotFoundScreen />;
}
