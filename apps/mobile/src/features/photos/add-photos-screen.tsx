import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { photoFields } from '@pet-records/domain/tables/definitions/photos';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import * as v from 'valibot';

import { EditorLayout } from '../../shared/forms/editor-layout';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { fromOptionalText } from '../../shared/forms/form-schemas';
import { TextField } from '../../shared/forms/text-fields';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { DraftRow } from '../../shared/media/draft-row';
import { PhotoImage } from '../../shared/media/photo-image';
import { PhotoSourceButtons } from '../../shared/media/photo-source-buttons';
import { describeUnreadablePhotos } from '../../shared/media/unreadable-message';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { UnreadableImageError } from '../../services/media-storage';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { addPhoto, type NewPhoto } from '../../store/photos/add-photo';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Images } from '../../ui/icons';
import { Sheet } from '../../ui/overlays/sheet';
import { EmptyState, ProgressBar } from '../../ui/status-views';

const draftSchema = v.object({
  photo: v.custom<NewPhoto>(() => true),
  caption: fromOptionalText(photoFields.caption),
});
const schema = v.object({ drafts: v.array(draftSchema) });

function AddPhotosForm({ petId }: { petId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const [unreadablePhotos, setUnreadablePhotos] = useState<NewPhoto[]>([]);
  const [progress, setProgress] = useState({ index: 0, count: 0 });
  const isStoppedRef = useRef(false);
  const form = useEditorForm({ schema, initialValues: { drafts: [] }, onSave: saveDrafts });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'drafts' });

  function stopSaving(): void {
    isStoppedRef.current = true;
  }
  useEffect(() => stopSaving, []);

  /** After a failure or a stop, the form keeps only the drafts that were not saved. */
  async function saveDrafts({ drafts }: v.InferOutput<typeof schema>): Promise<void> {
    isStoppedRef.current = false;
    for (const [index, { photo, caption }] of drafts.entries()) {
      setProgress({ index, count: drafts.length });
      try {
        if (isStoppedRef.current) throw new UserFacingError(createMessage('photos.adding.stopped'));
        await dispatch(addPhoto(petId, photo, { caption }));
      } catch (error) {
        remove([...drafts.keys()].slice(0, index));
        const isUnreadable = error instanceof UnreadableImageError;
        throw isUnreadable ? new UserFacingError(describeUnreadablePhotos([photo])) : error;
      }
    }
  }

  function addDrafts(photos: NewPhoto[]): void {
    setUnreadablePhotos([]);
    append(
      photos.map((photo) => ({ photo, caption: '' })),
      { shouldFocus: false },
    );
  }

  function rejectDraft(photo: NewPhoto): void {
    // Several previews can fail between two renders, so a rendered index may be stale.
    const index = form.getValues('drafts').findIndex((draft) => draft.photo.id === photo.id);
    if (index === -1 || form.formState.isSubmitting) return;
    remove(index);
    setUnreadablePhotos((photos) => [...photos, photo]);
  }

  return (
    <EditorLayout title={formatMessage('photos.add')} form={form}>
      <PhotoSourceButtons
        allowsMultiple
        permissionMessageKey="photos.picker.noCameraForAlbum"
        isDisabled={form.formState.isSubmitting}
        onPick={addDrafts}
      />
      {unreadablePhotos.length > 0 && (
        <Banner tone="error" message={formatMessage(describeUnreadablePhotos(unreadablePhotos))} />
      )}
      {fields.length === 0 && (
        <EmptyState
          icon={Images}
          title={formatMessage('photos.noneChosenTitle')}
          message={formatMessage('photos.noneChosenMessage')}
        />
      )}
      {fields.map(({ id, photo }, index) => (
        <DraftRow
          key={id}
          preview={<PhotoImage uri={photo.uri} onError={() => rejectDraft(photo)} />}
          removeLabel={formatMessage('photos.removeNumbered', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <TextField
            control={form.control}
            name={`drafts.${index}.caption`}
            label={
              fields.length === 1
                ? formatMessage('photos.caption')
                : formatMessage('photos.numberedCaption', { number: index + 1 })
            }
          />
        </DraftRow>
      ))}
      {form.formState.isSubmitting && progress.count > 1 && (
        <Sheet title={formatMessage('photos.adding.title')} onClose={stopSaving}>
          <ProgressBar
            label={formatMessage('photos.adding.progress', {
              number: progress.index + 1,
              total: progress.count,
            })}
            fraction={progress.index / progress.count}
          />
          <Button variant="text" label={formatMessage('photos.adding.stop')} onPress={stopSaving} />
        </Sheet>
      )}
    </EditorLayout>
  );
}

export function AddPhotosScreen(): ReactNode {
  const pet = useRoutePet();
  return pet ? <AddPhotosForm petId={pet.id} /> : <NotFoundScreen />;
}
