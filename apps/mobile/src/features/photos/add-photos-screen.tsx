import { photoFields } from '@pet-records/domain/tables/definitions/photos';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { EditorLayout } from '../../shared/forms/editor-layout';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { fromOptionalText } from '../../shared/forms/form-schemas';
import { TextField } from '../../shared/forms/text-fields';
import { SubmitError } from '../../shared/forms/use-validated-form';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { PhotoImage } from '../../shared/media/photo-image';
import { PhotoSourceButtons } from '../../shared/media/photo-source-buttons';
import { formatUnreadableMessage } from '../../shared/media/unreadable-message';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { UnreadableImageError } from '../../services/media-storage';
import { useAppDispatch } from '../../store/hooks';
import { addPhoto, type NewPhoto } from '../../store/photos/add-photo';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { HStack, layoutStyles } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { EmptyState, ProgressBar } from '../../ui/status-views';
import { SPACING } from '../../ui/tokens';
import { ThumbnailFrame } from './photo-thumbnail';

const draftSchema = v.object({
  photo: v.custom<NewPhoto>(() => true),
  caption: fromOptionalText(photoFields.caption),
});
const schema = v.object({ drafts: v.array(draftSchema) });

function AddPhotosForm({ petId }: { petId: string }): ReactNode {
  const dispatch = useAppDispatch();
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
        if (isStoppedRef.current) throw new SubmitError('The photos below haven’t been added yet.');
        await dispatch(addPhoto(petId, photo, { caption }));
      } catch (error) {
        remove([...drafts.keys()].slice(0, index));
        const isUnreadable = error instanceof UnreadableImageError;
        throw isUnreadable ? new SubmitError(formatUnreadableMessage([photo])) : error;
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
    <EditorLayout title="Add photos" form={form}>
      <PhotoSourceButtons
        allowsMultiple
        cameraAlternative="You can still choose photos from your library."
        isDisabled={form.formState.isSubmitting}
        onPick={addDrafts}
      />
      {unreadablePhotos.length > 0 && (
        <Banner tone="error" message={formatUnreadableMessage(unreadablePhotos)} />
      )}
      {fields.length === 0 && (
        <EmptyState
          icon={Images}
          title="No photos chosen"
          message="Choose as many as you like. Where they were taken isn’t saved."
        />
      )}
      {fields.map(({ id, photo }, index) => (
        <HStack key={id} gap="md">
          <ThumbnailFrame size={76}>
            <PhotoImage uri={photo.uri} onError={() => rejectDraft(photo)} />
          </ThumbnailFrame>
          <View style={layoutStyles.fill}>
            <TextField
              control={form.control}
              name={`drafts.${index}.caption`}
              label={fields.length === 1 ? 'Caption' : `Caption ${index + 1}`}
            />
          </View>
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={`Remove photo ${index + 1}`}
              color="textMuted"
              onPress={() => remove(index)}
            />
          </View>
        </HStack>
      ))}
      {form.formState.isSubmitting && progress.count > 1 && (
        <Sheet title="Adding photos" onClose={stopSaving}>
          <ProgressBar
            label={`Photo ${progress.index + 1} of ${progress.count}`}
            fraction={progress.index / progress.count}
          />
          <Button variant="text" label="Stop" onPress={stopSaving} />
        </Sheet>
      )}
    </EditorLayout>
  );
}

export function AddPhotosScreen(): ReactNode {
  const pet = useRoutePet();
  return pet ? <AddPhotosForm petId={pet.id} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-end', marginHorizontal: -SPACING.sm, marginBottom: SPACING.xs },
});
