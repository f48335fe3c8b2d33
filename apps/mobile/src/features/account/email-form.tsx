import { codeRequestSchema } from '@pet-records/domain/api/auth';
import { encodeMessage } from '@pet-records/domain/messages/message';
import type { ReactNode } from 'react';

import { hasStatus } from '../../services/api-client';
import { useServices } from '../../services/services-context';
import { TextField } from '../../shared/forms/text-fields';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import { useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { toSubmitError } from './sign-in-errors';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { api } = useServices();
  const { formatMessage } = useFormatter();
  const { control, formState, setError, submitForm, submitError } = useValidatedForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }): Promise<void> {
      try {
        await api.requestCode(email);
        onCodeSent(email);
      } catch (error) {
        if (!hasStatus(error, 400)) throw toSubmitError(error);
        const message = encodeMessage('account.signIn.emailRejected');
        setError('email', { message }, { shouldFocus: true });
      }
    },
  });

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={formatMessage('account.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button
        label={formatMessage('account.signIn.sendCode')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
