import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import type { SelectionProps } from '../option';
import { OptionSheet } from '../overlays/option-sheet';
import type { FieldFrameProps } from './field-frame';
import { PickerButton } from './picker-button';

interface SelectInputProps<Value> extends FieldFrameProps, SelectionProps<Value> {
  /** Shown if `value` is not among `options`. */
  unlistedValueText?: string;
  renderFooter?: (closeSheet: () => void) => ReactNode;
}

export function SelectInput<Value>({
  error,
  hint,
  unlistedValueText,
  renderFooter,
  ...selection
}: SelectInputProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <PickerButton
        label={selection.label}
        error={error}
        hint={hint}
        valueText={selectedOption?.label ?? unlistedValueText}
        placeholder="Choose"
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...selection} onClose={closeSheet}>
          {renderFooter?.(closeSheet)}
        </OptionSheet>
      )}
    </>
  );
}
