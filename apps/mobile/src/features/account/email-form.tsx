import { codeRequestSchema } from '@pet-records/domain/api/auth';
import type { ReactNode } from 'react';

import { TextField } from '../../shared/forms/text-fields';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import { useServices } from '../../services/services-context';
import { hasStatus } from '../../services/api-client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { toSubmitError } from './sign-in-errors';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { api } = useServices();
  const { control, formState, setError, submitForm, submitError } = useValidatedForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }): Promise<void> {
      try {
        await api.requestCode(email);
        onCodeSent(email);
      } catch (error) {
        if (!hasStatus(error, 400)) throw toSubmitError(error);
        const message = 'We can’t send email to this address. Check its spelling.';
        setError('email', { message }, { shouldFocus: true });
      }
    },
  });

  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button label="Send code" isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
