import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../button';
import { Icon } from '../icon';
import { Search, X } from '../icons';
import { textStyles } from '../text-styles';
import { useColors } from '../theme';
import { useUiTexts } from '../ui-texts';
import { useInputStyles } from './input-styles';

interface SearchInputProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps): ReactNode {
  const texts = useUiTexts();
  const colors = useColors();
  const inputStyles = useInputStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearValue(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focusedBox, styles.box]}>
      <Icon source={Search} color="textMuted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[textStyles.body, inputStyles.value, inputStyles.textInput, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon={X} label={texts.clearSearch} color="textMuted" onPress={clearValue} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
});
