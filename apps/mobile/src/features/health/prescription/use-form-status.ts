import { type FieldValues, useFormState, useWatch } from 'react-hook-form';

/** All values of the enclosing `FormProvider`, whose form must have a default for each. */
export function useFormValues<Values extends FieldValues>(): Values {
  return useWatch<Values>() as Values;
}

/** From then on the store can hold the form's own edit, which must not be taken for another's. */
export function useIsSaving(): boolean {
  const { isSubmitting, isSubmitSuccessful } = useFormState();
  return isSubmitting || isSubmitSuccessful;
}
