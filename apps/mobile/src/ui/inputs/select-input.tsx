import { type ReactNode, useState } from 'react';

import { ChevronDown } from '../icons';
import { VStack } from '../layout';
import type { Option, SelectionProps } from '../option';
import { OptionSheet } from '../overlays/option-sheet';
import { useUiTexts } from '../ui-texts';
import type { FieldFrameProps } from './field-frame';
import { PickerButton } from './picker-button';
import { SuggestionChips } from './suggestion-chips';

interface SelectInputProps<Value> extends FieldFrameProps, SelectionProps<Value> {
  /** Shown if `value` is not among `options`. */
  unlistedValueText?: string;
  /** Also offered as chips below the input. */
  suggestedOptions?: readonly Option<Value>[];
  renderFooter?: (closeSheet: () => void) => ReactNode;
}

export function SelectInput<Value>({
  error,
  hint,
  unlistedValueText,
  suggestedOptions = [],
  renderFooter,
  ...selection
}: SelectInputProps<Value>): ReactNode {
  const texts = useUiTexts();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <VStack gap="xs">
      <PickerButton
        label={selection.label}
        error={error}
        hint={hint}
        valueText={selectedOption?.label ?? unlistedValueText}
        placeholder={texts.choose}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <SuggestionChips {...selection} options={suggestedOptions} isCovered={isOpen} />
      {isOpen && (
        <OptionSheet {...selection} onClose={closeSheet}>
          {renderFooter?.(closeSheet)}
        </OptionSheet>
      )}
    </VStack>
  );
}
