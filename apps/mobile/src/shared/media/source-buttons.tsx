import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { HStack, layoutStyles } from '../../ui/layout';

export type SourceButton = Pick<
  ComponentProps<typeof Button>,
  'icon' | 'label' | 'isBusy' | 'onPress'
>;

interface SourceButtonsProps {
  buttons: readonly SourceButton[];
  isDisabled?: boolean;
}

/** One button for each picker, in rows that wrap. */
export function SourceButtons({ buttons, isDisabled }: SourceButtonsProps): ReactNode {
  return (
    <HStack gap="sm" style={layoutStyles.wrap}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="tonal"
          isDisabled={isDisabled}
          style={styles.button}
          {...button}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
