import { currencySymbolSchema } from '@pet-records/domain/schemas/settings';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { TextField } from '../../shared/forms/text-fields';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import { useAppDispatch } from '../../store/hooks';
import { updateHouseholdSettings } from '../../store/household/household-settings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/overlays/sheet';

const currencyFormSchema = v.object({ currency: currencySymbolSchema });

interface CurrencySheetProps {
  currency: string;
  onClose: () => void;
}

export function CurrencySheet({ currency, onClose }: CurrencySheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { control, submitForm, submitError } = useValidatedForm({
    schema: currencyFormSchema,
    initialValues: { currency },
    onSubmit: (changes) => dispatch(updateHouseholdSettings(changes)).then(onClose),
  });
  return (
    <Sheet title="Currency symbol" onClose={onClose}>
      <TextField
        control={control}
        name="currency"
        label="Symbol"
        hint="Only the symbol changes. Amounts aren’t converted."
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button label="Save" onPress={submitForm} />
    </Sheet>
  );
}
