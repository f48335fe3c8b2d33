import { pickChangedFields } from '@pet-records/domain/sync/row-versions';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';

import { useLeaveGuard } from '../../ui/leave-guard/use-leave-guard';
import { useConfirm } from '../../ui/overlays/confirm';
import {
  useValidatedForm,
  type ValidatedForm,
  type ValidatedFormOptions,
} from './use-validated-form';
import { goBack } from '../navigation/routes';

interface EditorFormOptions<Values extends FieldValues, Fields> extends Omit<
  ValidatedFormOptions<Values, Fields>,
  'onSubmit'
> {
  /**
   * An existing row should receive only `changedFields`, so that an edit which sync delivered while
   * the editor was open survives.
   */
  onSave: (fields: Fields, changedFields: Partial<Fields>) => Promise<void>;
  /** Whether the user has changed input that the form's values do not hold. */
  hasExternalChanges?: boolean;
}

export interface EditorForm<Values extends FieldValues, Fields> extends ValidatedForm<
  Values,
  Fields
> {
  /** Leaves the editor once, without asking about unsaved changes. `leaveScreen` defaults to going back. */
  closeEditor: (leaveScreen?: () => void) => void;
}

/** A full-screen form that closes once its write has resolved, and asks before discarding input. */
export function useEditorForm<Values extends FieldValues, Fields extends object>({
  schema,
  onSave,
  hasExternalChanges = false,
  ...options
}: EditorFormOptions<Values, Fields>): EditorForm<Values, Fields> {
  const requestConfirmation = useConfirm();
  const navigation = useNavigation();
  const [initialValues] = useState(options.initialValues);
  const isClosingRef = useRef(false);

  function closeEditor(leaveScreen = goBack): void {
    // A slow write can resolve while another screen is in front, which must stay open.
    if (isClosingRef.current || !navigation.isFocused()) return;
    isClosingRef.current = true;
    leaveScreen();
  }

  const form = useValidatedForm({
    schema,
    initialValues,
    async onSubmit(fields) {
      const initialResult = v.safeParse(schema, initialValues);
      await onSave(
        fields,
        initialResult.success ? pickChangedFields(initialResult.output, fields) : fields,
      );
      closeEditor();
    },
  });

  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(isDirty || hasExternalChanges, (resumeNavigation) => {
    if (isClosingRef.current) return resumeNavigation();
    // A running save cannot be discarded. It closes the editor, or fails and keeps the input.
    if (isSubmitting) return;
    void requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) resumeNavigation();
    });
  });

  return { ...form, closeEditor };
}
