import { signInCodeSchema } from '@pet-records/domain/api/auth';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { toAsciiDigits } from '../../shared/forms/form-schemas';
import { TextField } from '../../shared/forms/text-fields';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import { useServices } from '../../services/services-context';
import { useExclusiveAction } from '../../shared/actions/use-exclusive-action';
import { hasStatus } from '../../services/api-client';
import { type AccountChange, signIn } from '../../store/account/sign-in';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { VStack } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import { describeSignInError, toSubmitError } from './sign-in-errors';

/** Accepts a code that was typed or pasted with spaces, as in "123 456". */
const codeFormSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform((text) => toAsciiDigits(text).replace(/\s/g, '')),
    signInCodeSchema,
  ),
});

function describeAccountChange(
  { previousEmail, email, missingPhotoCount }: AccountChange,
  { formatCount }: Formatter,
): string {
  const photoWarning =
    missingPhotoCount > 0
      ? ` That leaves out ${formatCount(missingPhotoCount, 'photo')} not downloaded to this device. To include them, sign in to the other account and download them first.`
      : '';
  return `This device last synced with another account, ${previousEmail}. All its pets and records will be copied to ${email}.${photoWarning}`;
}

interface CodeFormProps {
  email: string;
  onCancel: () => void;
}

export function CodeForm({ email, onCancel }: CodeFormProps): ReactNode {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const { runningAction, runAction } = useExclusiveAction<'resendCode'>((error) =>
    showToast({ message: describeSignInError(error) }),
  );

  function confirmAccountChange(change: AccountChange): Promise<boolean> {
    return requestConfirmation({
      title: 'Switch accounts?',
      message: describeAccountChange(change, formatter),
      confirmLabel: 'Switch and copy',
    });
  }

  const { control, formState, reset, setError, submitForm, submitError } = useValidatedForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    async onSubmit({ code }): Promise<void> {
      try {
        const isSignedIn = await dispatch(signIn(email, code, confirmAccountChange));
        if (!isSignedIn) onCancel();
      } catch (error) {
        if (!hasStatus(error, 401)) throw toSubmitError(error);
        const message = 'That code is wrong or has expired. Check it, or send a new one.';
        setError('code', { message }, { shouldFocus: true });
      }
    },
  });

  async function resendCode(): Promise<void> {
    await api.requestCode(email);
    reset();
    showToast({ message: 'A new code is on its way.' });
  }

  return (
    <>
      <TextField
        control={control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button label="Sign in" isBusy={formState.isSubmitting} onPress={submitForm} />
      <VStack>
        <Button
          variant="text"
          label="Send a new code"
          isBusy={runningAction !== null}
          onPress={() => runAction('resendCode', resendCode)}
        />
        <Button variant="text" label="Use another email" onPress={onCancel} />
      </VStack>
    </>
  );
}
