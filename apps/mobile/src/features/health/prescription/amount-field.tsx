import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField } from '../../../shared/forms/text-fields';

/** An amount of a medicine. A decimal keypad would lack the slash and the space of "1 1/2". */
export function AmountField<Values extends FieldValues>(
  props: ComponentProps<typeof TextField<Values>>,
): ReactNode {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
