import type { ReactNode } from 'react';

import { IconButton } from '../button';
import { Box } from '../host/host-components';
import { Icon, type IconSource } from '../icon';
import { X } from '../icons';
import { layoutStyles } from '../layout';
import { Text } from '../text';
import { SPACING } from '../tokens';
import { Touchable } from '../touchable';
import { useUiTexts } from '../ui-texts';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { useInputStyles } from './input-styles';

interface PickerButtonProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconSource;
  onPress: () => void;
  /** Replaces the icon with a button that clears the value. */
  onClear?: () => void;
}

/** A browser shows the lines past `numberOfLines` in a text's padding, but not in its margin. */
const CLAMPED_TEXT_STYLE = { paddingVertical: 0, marginVertical: SPACING.md };

/** Looks like an input and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...frameProps
}: PickerButtonProps): ReactNode {
  const texts = useUiTexts();
  const styles = useInputStyles();
  const { label, error } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <Box
        style={[styles.box, Boolean(error) && styles.invalidBox, onClear && { paddingRight: 0 }]}
      >
        <Touchable
          aria-label={`${label}: ${valueText ?? placeholder}`}
          onPress={onPress}
          style={[layoutStyles.row, layoutStyles.fill]}
        >
          <Text
            color={valueText === undefined ? 'textMuted' : 'text'}
            numberOfLines={3}
            style={[styles.value, CLAMPED_TEXT_STYLE]}
          >
            {valueText ?? placeholder}
          </Text>
          {!onClear && <Icon source={icon} color="textMuted" />}
        </Touchable>
        {onClear && (
          <IconButton
            icon={X}
            label={texts.formatClearField(label)}
            color="textMuted"
            onPress={onClear}
          />
        )}
      </Box>
    </FieldFrame>
  );
}
