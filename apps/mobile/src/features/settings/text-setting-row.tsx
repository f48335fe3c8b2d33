import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { TextField } from '../../shared/forms/text-fields';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import type { AppThunk } from '../../store/create-store';
import { useAppDispatch, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { TextInputProps } from '../../ui/inputs/text-input';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlays/sheet';

interface TextSettingProps<Value> {
  title: string;
  value: string | null;
  schema: v.GenericSchema<string, Value>;
  inputProps: TextInputProps;
  saveValue: (value: Value) => AppThunk<Promise<void>>;
}

function TextSettingSheet<Value>({
  title,
  value,
  schema,
  inputProps,
  saveValue,
  onClose,
}: TextSettingProps<Value> & { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const { control, submitForm, submitError } = useValidatedForm({
    schema: v.object({ value: schema }),
    initialValues: { value: value ?? '' },
    onSubmit: (fields) => dispatch(saveValue(fields.value)).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        {...inputProps}
        control={control}
        name="value"
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button label={formatMessage('common.save')} onPress={submitForm} />
    </Sheet>
  );
}

/** Shows a one-line setting, and edits it in a sheet. */
export function TextSettingRow<Value>(props: TextSettingProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow hasChevron title={props.title} value={props.value} onPress={() => setIsOpen(true)} />
      {isOpen && <TextSettingSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
