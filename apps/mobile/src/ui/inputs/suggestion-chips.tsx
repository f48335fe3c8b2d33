import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../chip';
import type { SelectionProps } from '../option';
import { useUiTexts } from '../ui-texts';

interface SuggestionChipsProps<Value> extends SelectionProps<Value> {
  /** Hides the chips from screen readers, as while a sheet lists the same options. */
  isCovered?: boolean;
}

/** Fills the field named `label` with one tap. Renders nothing without options. */
export function SuggestionChips<Value>({
  label,
  options,
  value,
  onChange,
  isCovered,
}: SuggestionChipsProps<Value>): ReactNode {
  const { formatSuggestions } = useUiTexts();
  if (options.length === 0) return null;
  return (
    <ChipRow role="radiogroup" aria-label={formatSuggestions(label)} aria-hidden={isCovered}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
