import { listEqualItems } from '@pet-records/domain/lookups/labels';
import type { LookupItem } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '../../shared/forms/text-fields';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import { labelFormSchema } from '../../shared/lookups/add-lookup-form';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { renameLookupItem } from '../../store/lookups/edit-lookup-items';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/overlays/sheet';

interface RenameLookupSheetProps {
  item: LookupItem;
  onClose: () => void;
}

export function RenameLookupSheet({ item, onClose }: RenameLookupSheetProps): ReactNode {
  const { formatMessage } = useFormatter();
  const dispatch = useAppDispatch();
  const { control, submitForm, submitError } = useValidatedForm({
    schema: labelFormSchema,
    initialValues: { label: item.label },
    onSubmit: ({ label }) => dispatch(renameLookupItem(item, label)).then(onClose),
  });
  const label = useWatch({ control, name: 'label' });
  const equalItems = listEqualItems(useAppSelector(selectLookupIndex), item.kind, label);
  const isMerge = equalItems.length > 0 && equalItems.every(({ id }) => id !== item.id);
  return (
    <Sheet title={formatMessage(`lists.renameItem.${item.kind}`)} onClose={onClose}>
      <TextField
        control={control}
        name="label"
        label={formatMessage('lists.editor.name')}
        hint={formatMessage('lists.editor.renameHint')}
        autoFocus
        enterKeyHint="done"
        // A merge cannot be undone, so it takes a press of its own button.
        onSubmitEditing={isMerge ? undefined : submitForm}
      />
      {isMerge && (
        <Banner
          tone="warning"
          message={formatMessage('lists.editor.mergeWarning', { label: label.trim() })}
        />
      )}
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <Button
        label={formatMessage(isMerge ? 'lists.editor.merge' : 'common.save')}
        onPress={submitForm}
      />
    </Sheet>
  );
}
