import { type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { Text } from '../text';
import { textStyles } from '../text-styles';
import { useColors } from '../theme';
import { FieldFrame, type FieldFrameProps, useInputStyles } from './field-frame';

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
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View
        style={[
          inputStyles.box,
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
            styles.input,
            props.multiline && styles.multiline,
            { color: colors.text },
          ]}
          {...props}
        />
        {Boolean(suffix) && <Text color="textMuted">{suffix}</Text>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The surrounding box shows the focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 72, maxHeight: 240, textAlignVertical: 'top' },
});
