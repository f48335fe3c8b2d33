import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from '../icon';
import { HStack, layoutStyles } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <HStack gap="md">
        <Icon
          source={isChecked ? SquareCheck : Square}
          size={24}
          color={isChecked ? 'primary' : 'inputBorder'}
        />
        <Text style={layoutStyles.shrink}>{label}</Text>
      </HStack>
    </Touchable>
  );
}
