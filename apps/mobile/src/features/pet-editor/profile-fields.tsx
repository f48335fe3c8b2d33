import { NO_GROUP_LABEL } from '@pet-records/domain/pets/pet-groups';
import { SEX_LABELS } from '@pet-records/domain/pets/profile-text';
import { SEXES } from '@pet-records/domain/tables/definitions/pets';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { CheckboxField, SegmentedField } from '../../shared/forms/choice-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import type { FormControl } from '../../shared/forms/use-field';
import { LookupField } from '../../shared/lookups/lookup-field';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-row';
import { VStack } from '../../ui/layout';
import type { PetValues } from './pet-form';

const SEX_OPTIONS = SEXES.map((value) => ({ value, label: SEX_LABELS[value] }));

export interface PetFieldsProps {
  control: FormControl<PetValues>;
}

export function ProfileFields({ control }: PetFieldsProps): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FieldRow>
        <LookupField control={control} name="speciesId" label="Species" kind="species" />
        <TextField control={control} name="breed" label="Breed" />
      </FieldRow>
      <VStack>
        <SegmentedField control={control} name="sex" label="Sex" options={SEX_OPTIONS} />
        <CheckboxField control={control} name="neutered" label="Neutered or spayed" />
      </VStack>
      <FieldRow>
        <VStack>
          <DateField control={control} name="birthDate" label="Date of birth" isClearable />
          <CheckboxField control={control} name="birthDateEstimated" label="Estimated date" />
        </VStack>
        <LookupField
          control={control}
          name="groupId"
          label="Group"
          kind="group"
          nullLabel={NO_GROUP_LABEL}
        />
      </FieldRow>
      {/* Older chips have letters, so the keyboard is not numeric. */}
      <TextField
        control={control}
        name="microchip"
        label="Microchip number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}

export function CareFields({
  control,
  isInitiallyExpanded,
}: PetFieldsProps & { isInitiallyExpanded: boolean }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (!isExpanded) {
    return (
      <Button
        variant="tonal"
        icon={Plus}
        label="Alerts, vet and care"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="medicalAlerts"
        label="Medical alerts"
        hint="Conditions and allergies. Shown under the name."
        autoFocus={!isInitiallyExpanded}
        multiline
      />
      <TextField control={control} name="vetContact" label="Vet contact" multiline />
      <TextField
        control={control}
        name="careInstructions"
        label="Care instructions"
        hint="What a sitter needs to know. Printed on the sitter sheet."
        multiline
      />
    </>
  );
}
