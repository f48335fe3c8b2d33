import type { ReactNode } from 'react';

import { Icon } from '../icon';
import { Square, SquareCheck } from '../icons';
import { HStack, layoutStyles, VStack } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface CheckboxProps {
  label: string;
  description?: string;
  /** Between the box and the label. */
  leading?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  description,
  leading,
  isChecked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <HStack gap="md">
        <Icon
          source={isChecked ? SquareCheck : Square}
          size={24}
          color={isChecked ? 'primary' : 'inputBorder'}
        />
        {leading}
        <VStack style={layoutStyles.shrink}>
          <Text>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {description}
            </Text>
          )}
        </VStack>
      </HStack>
    </Touchable>
  );
}
