import {
  type LookupKind,
  lookupItemFields,
} from '@pet-records/domain/tables/definitions/lookup-items';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useAppDispatch, useFormatter } from '../../store/hooks';
import { addLookupItem } from '../../store/lookups/add-lookup-item';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Plus } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { fromRequiredText } from '../forms/form-schemas';
import { TextField } from '../forms/text-fields';
import { useValidatedForm } from '../forms/use-validated-form';

export const labelFormSchema = v.object({ label: fromRequiredText(lookupItemFields.label) });

interface AddLookupFormProps {
  kind: LookupKind;
  autoFocus?: boolean;
  onAdded: (id: string, label: string) => void;
}

export function AddLookupForm({ kind, autoFocus, onAdded }: AddLookupFormProps): ReactNode {
  const { formatMessage } = useFormatter();
  const dispatch = useAppDispatch();
  const { control, submitForm, submitError } = useValidatedForm({
    schema: labelFormSchema,
    initialValues: { label: '' },
    onSubmit: async ({ label }) => onAdded(await dispatch(addLookupItem(kind, label)), label),
  });
  return (
    <VStack gap="sm">
      <TextField
        control={control}
        name="label"
        label={formatMessage(`lists.newItem.${kind}`)}
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button
        variant="tonal"
        icon={Plus}
        label={formatMessage(`lists.addItem.${kind}`)}
        onPress={submitForm}
      />
    </VStack>
  );
}
