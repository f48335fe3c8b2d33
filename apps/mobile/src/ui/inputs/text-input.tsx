import { type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { Box } from '../host/host-components';
import { Text } from '../text';
import { textStyles } from '../text-styles';
import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { useFontScale } from '../use-font-scale';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { useInputStyles } from './input-styles';

/** Fits "0.25". A long suffix wraps below instead, since a clipped number reads as another one. */
const MIN_VALUE_WIDTH = 36;

export interface TextInputProps
  extends FieldFrameProps, Omit<NativeTextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<NativeTextInput>;
  prefix?: string;
  suffix?: string;
}

export function TextInput({
  label,
  error,
  hint,
  prefix,
  suffix,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Box
        style={[
          inputStyles.box,
          Boolean(suffix) && styles.suffixedBox,
          isFocused && inputStyles.focusedBox,
          Boolean(error) && inputStyles.invalidBox,
        ]}
      >
        {Boolean(prefix) && <Text color="textMuted">{prefix}</Text>}
        <NativeTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            textStyles.body,
            inputStyles.value,
            inputStyles.textInput,
            props.multiline && styles.multiline,
            { color: colors.text, minWidth: MIN_VALUE_WIDTH * fontScale },
          ]}
          {...props}
        />
        {Boolean(suffix) && (
          <Text color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </Box>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 72, maxHeight: 240, textAlignVertical: 'top' },
  suffixedBox: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  suffix: { paddingVertical: SPACING.xs },
});
