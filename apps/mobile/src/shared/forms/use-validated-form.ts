import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { useExclusiveAction } from '../actions/use-exclusive-action';
import { WRITE_ERROR_MESSAGE } from '../actions/use-run-command';

/** Thrown by `onSubmit` to show `message`, which is in the user's words, in place of the default. */
export class SubmitError extends Error {}

export interface ValidatedFormOptions<Values extends FieldValues, Output> {
  schema: v.GenericSchema<Values, Output>;
  /** Read on the first render only. */
  initialValues: Values;
  onSubmit: (output: Output) => Promise<void>;
}

export interface ValidatedForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Validates, then calls `onSubmit`. Ignored while an earlier call is running. */
  submitForm: () => void;
  /** Set if `onSubmit` rejected. The input is kept. */
  submitError: string | null;
}

export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: ValidatedFormOptions<Values, Output>): ValidatedForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: valibotResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { runAction } = useExclusiveAction<'submit'>((error) => {
    if (!(error instanceof SubmitError)) console.warn('Submitting a form failed', error);
    setSubmitError(error instanceof SubmitError ? error.message : WRITE_ERROR_MESSAGE);
  });

  function submitValues(): Promise<void> {
    setSubmitError(null);
    return form.handleSubmit((output) => onSubmit(output))();
  }

  return { ...form, submitForm: () => runAction('submit', submitValues), submitError };
}
