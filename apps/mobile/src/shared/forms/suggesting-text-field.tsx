import { normalizeLabel } from '@pet-records/domain/lookups/labels';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/root-reducer';
import { SuggestionChips } from '../../ui/inputs/suggestion-chips';
import { VStack } from '../../ui/layout';
import { TextField, type TextFieldProps } from './text-fields';
import { useField } from './use-field';

const MAX_SUGGESTION_COUNT = 5;

/** By normalized text. Of equal texts, the first is kept. */
function indexDistinctTexts(texts: readonly (string | null)[]): Map<string, string> {
  const textsByKey = new Map<string, string>();
  for (const text of new Set(texts)) {
    if (text && !textsByKey.has(normalizeLabel(text))) textsByKey.set(normalizeLabel(text), text);
  }
  return textsByKey;
}

/** A text field with chips for texts that were entered before. Typing narrows them. */
export function SuggestingTextField<Values extends FieldValues>({
  selectEarlierTexts,
  ...props
}: TextFieldProps<Values> & {
  /** The most relevant first. Called once. */
  selectEarlierTexts: (state: RootState) => readonly (string | null)[];
}): ReactNode {
  const store = useAppStore();
  const [textsByKey] = useState(() => indexDistinctTexts(selectEarlierTexts(store.getState())));
  const { value, onChange } = useField<Values, string>(props.control, props.name);
  const typedKey = normalizeLabel(value);
  const options = [...textsByKey]
    .filter(([key]) => textsByKey.has(typedKey) || key.includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, text]) => ({ value: text, label: text }));
  return (
    <VStack gap="xs">
      <TextField {...props} />
      <SuggestionChips
        label={props.label}
        options={options}
        value={textsByKey.get(typedKey) ?? ''}
        onChange={onChange}
      />
    </VStack>
  );
}
