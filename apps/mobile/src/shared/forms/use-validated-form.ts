import { valibotResolver } from '@hookform/resolvers/valibot';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

import type { Progress, TimeSlicer } from '../../store/tasks/time-slicer';
import { useAction } from '../actions/use-action';

export interface ValidatedFormOptions<Values extends FieldValues, Output> {
  schema: v.GenericSchema<Values, Output>;
  /** Read on the first render only. */
  initialValues: Values;
  /** A `UserFacingError` that it throws replaces the default `submitError`. */
  onSubmit: (output: Output, reportProgressAndYield: TimeSlicer) => Promise<void>;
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
  /** Set while a long `onSubmit` reports it. */
  submitProgress: Progress | undefined;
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
  const { runAction, errorMessage, progress } = useAction({
    showsErrorInline: true,
    ignoresRunningState: true,
  });
  const submitForm = (): void =>
    runAction(({ reportProgressAndYield }) =>
      form.handleSubmit((output) => onSubmit(output, reportProgressAndYield))(),
    );
  return { ...form, submitForm, submitError: errorMessage ?? null, submitProgress: progress };
}
