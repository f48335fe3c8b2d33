import { type FieldValues, useWatch } from 'react-hook-form';

/** All values of the enclosing `FormProvider`, whose form must have a default for each. */
export function useFormValues<Values extends FieldValues>(): Values {
  return useWatch<Values>() as Values;
}
