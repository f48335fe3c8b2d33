import { pickChangedFields } from '@pet-records/domain/sync/row-versions';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';

import { ignoreProgress, type TimeSlicer } from '../../store/tasks/time-slicer';
import { useLeaveGuard } from '../../ui/leave-guard/use-leave-guard';
import { type Confirmation, useConfirm } from '../../ui/overlays/confirm';
import { goBack } from '../navigation/routes';
import { useConfirmDiscard } from './use-confirm-discard';
import {
  useValidatedForm,
  type ValidatedForm,
  type ValidatedFormOptions,
} from './use-validated-form';

interface EditorFormOptions<Values extends FieldValues, Fields> extends Omit<
  ValidatedFormOptions<Values, Fields>,
  'onSubmit'
> {
  /**
   * An existing row should receive only `changedFields`, so that an edit which sync delivered while
   * the editor was open survives.
   */
  onSave: (
    fields: Fields,
    changedFields: Partial<Fields>,
    reportProgressAndYield: TimeSlicer,
  ) => Promise<void>;
  /** A question to ask before `onSave`. If the user declines, the editor stays open. */
  getConfirmation?: (fields: Fields) => Confirmation | null | undefined;
  /** Whether the user has changed input that the form's values do not hold. */
  hasExternalChanges?: boolean;
}

export interface EditorForm<Values extends FieldValues, Fields> extends ValidatedForm<
  Values,
  Fields
> {
  /** Leaves the editor once, without asking about unsaved changes. `leaveScreen` defaults to going back. */
  closeEditor: (leaveScreen?: () => void) => void;
  /** Saves valid `fields` and stays open, for an action that must not lose typed input. */
  saveFields: (fields: Fields) => Promise<void>;
}

/** A full-screen form that closes once its write has resolved, and asks before discarding input. */
export function useEditorForm<Values extends FieldValues, Fields extends object>({
  schema,
  onSave,
  getConfirmation,
  hasExternalChanges = false,
  ...options
}: EditorFormOptions<Values, Fields>): EditorForm<Values, Fields> {
  const requestConfirmation = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const [initialValues] = useState(options.initialValues);
  const isClosingRef = useRef(false);
  // Reading `formState.isSubmitting` here would render every field before the write starts.
  const isSubmittingRef = useRef(false);

  function closeEditor(leaveScreen = goBack): void {
    // A slow write can resolve while another screen is in front, which must stay open.
    if (isClosingRef.current || !navigation.isFocused()) return;
    isClosingRef.current = true;
    leaveScreen();
  }

  function saveFields(fields: Fields, reportProgressAndYield = ignoreProgress): Promise<void> {
    const { success, output } = v.safeParse(schema, initialValues);
    return onSave(
      fields,
      success ? pickChangedFields(output, fields) : fields,
      reportProgressAndYield,
    );
  }

  const form = useValidatedForm({
    schema,
    initialValues,
    async onSubmit(fields, reportProgressAndYield) {
      isSubmittingRef.current = true;
      try {
        const confirmation = getConfirmation?.(fields);
        if (confirmation && !(await requestConfirmation(confirmation))) return;
        await saveFields(fields, reportProgressAndYield);
        closeEditor();
      } finally {
        isSubmittingRef.current = false;
      }
    },
  });

  useLeaveGuard(form.formState.isDirty || hasExternalChanges, (resumeNavigation) => {
    if (isClosingRef.current) return resumeNavigation();
    // A running save cannot be discarded. It closes the editor, or fails and keeps the input.
    if (isSubmittingRef.current) return;
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) resumeNavigation();
    });
  });

  return { ...form, closeEditor, saveFields };
}
