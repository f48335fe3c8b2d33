import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-row';
import { Sheet } from '../../ui/overlays/sheet';
import { ActionStatus } from '../actions/action-status';
import type { ValidatedForm } from './use-validated-form';

/** A destructive action. With `question`, the sheet asks before it calls `onPress`. */
interface SheetAction {
  label: string;
  question?: string;
  onPress: () => void;
}

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: ValidatedForm<Values, Output>;
  saveLabel: string;
  /** Shown beside the button that saves. */
  secondaryAction?: SheetAction;
  onClose: () => void;
}

/** A sheet that holds a form, and asks before its input is discarded. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form: { control, submitForm, submitError, submitProgress },
  saveLabel,
  secondaryAction,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps<Values, Output>>): ReactNode {
  const { formatMessage } = useFormatter();
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const [pendingAction, setPendingAction] = useState<SheetAction>();
  const errorMessage =
    Object.keys(errors).length > 0 ? formatMessage('editor.invalidFields') : submitError;
  const discardAction = {
    label: formatMessage('editor.discard.confirm'),
    question: isDirty ? formatMessage('editor.discard.message') : undefined,
    onPress: onClose,
  };

  function requestAction(action: SheetAction): void {
    // A running save cannot be discarded.
    if (isSubmitting) return;
    if (action.question) setPendingAction(action);
    else action.onPress();
  }

  const footer = pendingAction?.question ? (
    <>
      <Banner tone="error" message={pendingAction.question} />
      <FieldRow>
        <Button variant="destructive" label={pendingAction.label} onPress={pendingAction.onPress} />
        <Button
          variant="tonal"
          label={formatMessage('editor.discard.cancel')}
          onPress={() => setPendingAction(undefined)}
        />
      </FieldRow>
    </>
  ) : (
    <>
      <ActionStatus action={{ isRunning: isSubmitting, progress: submitProgress }} />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <FieldRow>
        {secondaryAction && (
          <Button
            variant="destructive"
            label={secondaryAction.label}
            onPress={() => requestAction(secondaryAction)}
          />
        )}
        <Button label={saveLabel} isBusy={isSubmitting} onPress={submitForm} />
      </FieldRow>
    </>
  );
  return (
    <Sheet title={title} onClose={() => requestAction(discardAction)} footer={footer}>
      {children}
    </Sheet>
  );
}
