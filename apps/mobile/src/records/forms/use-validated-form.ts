import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { WRITE_ERROR_MESSAGE } from '../use-run-command';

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
  // A ref, because a second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);

  async function submitOnce(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit((output) => onSubmit(output))();
    } catch (error) {
      if (!(error instanceof SubmitError)) console.warn('Submitting a form failed', error);
      setSubmitError(error instanceof SubmitError ? error.message : WRITE_ERROR_MESSAGE);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submitForm: () => void submitOnce(), submitError };
}
