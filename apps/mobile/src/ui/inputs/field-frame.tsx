import type { PropsWithChildren, ReactNode } from 'react';

import { VStack } from '../layout';
import { Text } from '../text';

export interface FieldFrameProps {
  label: string;
  /** Replaces `hint` while set. */
  error?: string;
  hint?: string;
}

/** The label above an input and the message below it. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <VStack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error) && (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </VStack>
  );
}
