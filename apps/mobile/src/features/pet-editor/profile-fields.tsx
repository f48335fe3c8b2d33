import { SEXES } from '@pet-records/domain/tables/definitions/pets';
import { type ReactNode, useState } from 'react';

import { CheckboxField, SegmentedField } from '../../shared/forms/choice-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import type { FormControl } from '../../shared/forms/use-field';
import { LookupField } from '../../shared/lookups/lookup-field';
import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Plus } from '../../ui/icons';
import { FieldRow } from '../../ui/inputs/field-row';
import { VStack } from '../../ui/layout';
import type { PetValues } from './pet-form';

export interface PetFieldsProps {
  control: FormControl<PetValues>;
}

export function ProfileFields({ control }: PetFieldsProps): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={formatMessage('pets.editor.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FieldRow>
        <LookupField
          control={control}
          name="speciesId"
          label={formatMessage('pets.editor.species')}
          kind="species"
        />
        <TextField control={control} name="breed" label={formatMessage('pets.editor.breed')} />
      </FieldRow>
      <VStack>
        <SegmentedField
          control={control}
          name="sex"
          label={formatMessage('pets.editor.sex')}
          options={SEXES.map((value) => ({ value, label: formatMessage(`pets.sex.${value}`) }))}
        />
        <CheckboxField
          control={control}
          name="neutered"
          label={formatMessage('pets.editor.neutered')}
        />
      </VStack>
      <FieldRow>
        <VStack>
          <DateField
            control={control}
            name="birthDate"
            label={formatMessage('pets.editor.birthDate')}
            isClearable
          />
          <CheckboxField
            control={control}
            name="birthDateEstimated"
            label={formatMessage('pets.editor.birthDateEstimated')}
          />
        </VStack>
        <LookupField
          control={control}
          name="groupId"
          label={formatMessage('pets.editor.group')}
          kind="group"
          nullLabel={formatMessage('pets.noGroup')}
        />
      </FieldRow>
      {/* Older chips have letters, so the keyboard is not numeric. */}
      <TextField
        control={control}
        name="microchip"
        label={formatMessage('pets.editor.microchip')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <TextField control={control} name="notes" label={formatMessage('common.notes')} multiline />
    </>
  );
}

export function CareFields({
  control,
  isInitiallyExpanded,
}: PetFieldsProps & { isInitiallyExpanded: boolean }): ReactNode {
  const { formatMessage } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (!isExpanded) {
    return (
      <Button
        variant="tonal"
        icon={Plus}
        label={formatMessage('pets.editor.careFields')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="medicalAlerts"
        label={formatMessage('pets.editor.medicalAlerts')}
        hint={formatMessage('pets.editor.medicalAlertsHint')}
        autoFocus={!isInitiallyExpanded}
        multiline
      />
      <TextField
        control={control}
        name="vetContact"
        label={formatMessage('pets.editor.vetContact')}
        multiline
      />
      <TextField
        control={control}
        name="careInstructions"
        label={formatMessage('pets.editor.careInstructions')}
        hint={formatMessage('pets.editor.careInstructionsHint')}
        multiline
      />
    </>
  );
}
