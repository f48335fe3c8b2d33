import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Check } from '../icons';
import { layoutStyles } from '../layout';
import type { SelectionProps } from '../option';
import { Text } from '../text';
import { SPACING } from '../tokens';
import { Touchable } from '../touchable';
import { Sheet } from './sheet';

/** Closes on a selection. `children` follow the options. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  children,
}: PropsWithChildren<SelectionProps<Value> & { onClose: () => void }>): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              style={[layoutStyles.row, styles.option]}
            >
              <Text
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'primary' : 'text'}
                style={layoutStyles.fill}
              >
                {option.label}
              </Text>
              {isSelected && <Icon source={Check} color="primary" />}
            </Touchable>
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { gap: SPACING.md, paddingVertical: SPACING.md } });
