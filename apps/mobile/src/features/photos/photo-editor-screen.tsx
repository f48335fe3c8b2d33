import { getDatePart, getTimePart } from '@pet-records/domain/calendar/calendar-date';
import { toEpochMs, toInstant, toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { photoFields } from '@pet-records/domain/tables/definitions/photos';
import type { Photo } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { EditorLayout } from '../../shared/forms/editor-layout';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { DateField } from '../../shared/forms/date-time-fields';
import { createPastDateSchema, fromOptionalText } from '../../shared/forms/form-schemas';
import { TextField } from '../../shared/forms/text-fields';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { selectTimeZone } from '../../store/household/household-settings';
import { selectToday } from '../../store/household/household-time';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { selectRow } from '../../store/tables/row-selectors';
import { updateRow } from '../../store/tables/row-thunks';
import { Thumbnail } from '../../shared/media/thumbnail';

function PhotoEditor({ photo }: { photo: Photo }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const [openedPhoto] = useState(photo);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const takenDateTime = toLocalDateTime(Date.parse(photo.takenAt), timeZone);
  const form = useEditorForm({
    schema: v.object({
      caption: fromOptionalText(photoFields.caption),
      date: createPastDateSchema(today, getDatePart(takenDateTime)),
    }),
    initialValues: { caption: photo.caption ?? '', date: getDatePart(takenDateTime) },
    onSave(_fields, { caption, date }) {
      const takenAt =
        date && toInstant(toEpochMs(`${date}T${getTimePart(takenDateTime)}`, timeZone));
      return dispatch(updateRow('photos', photo, { caption, takenAt }, openedPhoto));
    },
  });
  return (
    <EditorLayout title={formatMessage('tables.photos.noun')} form={form}>
      <Thumbnail row={photo} size={160} />
      <TextField
        control={form.control}
        name="caption"
        label={formatMessage('photos.caption')}
        multiline
      />
      <DateField control={form.control} name="date" label={formatMessage('photos.dateTaken')} />
    </EditorLayout>
  );
}

export function PhotoEditorScreen(): ReactNode {
  const { petId, recordId } = useLocalSearchParams<{ petId: string; recordId: string }>();
  const pet = useRoutePet();
  const photo = useAppSelector((state) => selectRow(state, 'photos', { id: recordId, petId }));
  return pet && photo ? <PhotoEditor key={photo.id} photo={photo} /> : <NotFoundScreen />;
}
