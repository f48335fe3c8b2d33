import type { ReactNode } from 'react';

import { Text } from './text';
import type { ColorName, TextVariant } from './tokens';

interface LabeledValueProps {
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A caption above a value. The parent supplies the container. */
export function LabeledValue({
  label,
  value,
  variant = 'heading',
  color,
}: LabeledValueProps): ReactNode {
  return (
    <>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </>
  );
}
