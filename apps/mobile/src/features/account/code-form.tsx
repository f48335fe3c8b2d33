import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@pet-records/domain/api/auth';
import { encodeMessage } from '@pet-records/domain/messages/message';
import { toAsciiDigits } from '@pet-records/domain/numbers/decimal';
import { type ReactNode, useEffect, useState } from 'react';
import * as v from 'valibot';

import { hasStatus } from '../../services/api-client';
import { useServices } from '../../services/services-context';
import { useAction } from '../../shared/actions/use-action';
import { TextField } from '../../shared/forms/text-fields';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import { type ChooseAccountChange, signIn } from '../../store/account/sign-in';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Mail } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { useShowToast } from '../../ui/overlays/toast';
import { EmptyState } from '../../ui/status-views';
import { AccountChangeQuestion, type AccountChangeRequest } from './account-change-question';
import { describeSignInError, toSubmitError } from './sign-in-errors';

/** Accepts a code that was typed or pasted with spaces, as in "123 456". */
const codeFormSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform((text) => toAsciiDigits(text).replace(/\s/g, '')),
    signInCodeSchema,
  ),
});

interface CodeFormProps {
  email: string;
  onCancel: () => void;
}

export function CodeForm({ email, onCancel }: CodeFormProps): ReactNode {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const resendAction = useAction({ describeError: describeSignInError });
  const [changeRequest, setChangeRequest] = useState<AccountChangeRequest>();
  // Leaving the screen cancels the sign-in.
  useEffect(() => () => changeRequest?.onChoose('cancel'), [changeRequest]);

  const chooseAccountChange: ChooseAccountChange = async (change) => {
    try {
      return await new Promise((onChoose) => setChangeRequest({ change, onChoose }));
    } finally {
      setChangeRequest(undefined);
    }
  };

  const { control, formState, reset, setError, submitForm, submitError } = useValidatedForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    async onSubmit({ code }): Promise<void> {
      try {
        const isSignedIn = await dispatch(signIn(email, code, chooseAccountChange));
        if (!isSignedIn) onCancel();
      } catch (error) {
        if (!hasStatus(error, 401)) throw toSubmitError(error);
        const message = encodeMessage('account.signIn.wrongCode');
        setError('code', { message }, { shouldFocus: true });
      }
    },
  });

  async function resendCode(): Promise<void> {
    await api.requestCode(email);
    reset();
    showToast({ message: formatMessage('account.signIn.codeResent') });
  }

  if (changeRequest) return <AccountChangeQuestion {...changeRequest} />;
  return (
    <VStack gap="md">
      <EmptyState
        icon={Mail}
        title={formatMessage('account.signIn.codeSentTitle')}
        message={formatMessage('account.signIn.codeSent', {
          email,
          length: SIGN_IN_CODE_LENGTH,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      />
      <TextField
        control={control}
        name="code"
        label={formatMessage('account.signIn.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button
        label={formatMessage('account.signIn.title')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      <VStack>
        <Button
          variant="text"
          label={formatMessage('account.signIn.resendCode')}
          isBusy={resendAction.isRunning}
          onPress={() => resendAction.runAction(resendCode)}
        />
        <Button
          variant="text"
          label={formatMessage('account.signIn.useAnotherEmail')}
          onPress={onCancel}
        />
      </VStack>
    </VStack>
  );
}
