import { type ReactNode, type SyntheticEvent, useState } from 'react';

import { Box } from '../host/host-components';
import { Icon } from '../icon';
import { HStack, layoutStyles } from '../layout';
import { Text } from '../text';
import { useColors, useThemeName } from '../theme';
import { SPACING } from '../tokens';
import { useUiTexts } from '../ui-texts';
import { type DateTimeInputProps, ICONS_BY_MODE } from './date-time-props';
import { FieldFrame } from './field-frame';
import { useInputStyles } from './input-styles';

/**
 * The browser's own input formats its value by the browser's locale, so it is visible only while
 * focused. Otherwise `valueText` shows, in the user's chosen format.
 */
export function DateTimeInput({
  mode,
  value,
  valueText,
  onChange,
  label,
  error,
  hint,
}: DateTimeInputProps): ReactNode {
  const texts = useUiTexts();
  const colors = useColors();
  const colorScheme = useThemeName();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInputVisible = isFocused || (value !== null && valueText === undefined);

  /** A partly typed value reads as '': it is passed on as invalid text, never as `null`. */
  function handleChange({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const nextValue = input.value === '' && !input.validity.badInput ? null : input.value;
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Box
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <HStack aria-hidden style={[layoutStyles.fill, { opacity: isInputVisible ? 0 : 1 }]}>
          <Text color={value === null ? 'textMuted' : 'text'} style={styles.value}>
            {valueText ?? texts.none}
          </Text>
          <Icon source={ICONS_BY_MODE[mode]} color="textMuted" />
        </HStack>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          // Limits the year to 4 digits while typing.
          max={mode === 'date' ? '9999-12-31' : undefined}
          onChange={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            handleChange(event);
          }}
          style={{
            position: 'absolute',
            inset: 0,
            width: '100%',
            height: '100%',
            boxSizing: 'border-box',
            padding: `0 ${SPACING.md}px`,
            border: 0,
            outline: 0,
            background: 'none',
            font: 'inherit',
            color: colors.text,
            colorScheme,
            opacity: isInputVisible ? 1 : 0,
          }}
        />
      </Box>
    </FieldFrame>
  );
}
