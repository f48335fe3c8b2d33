import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import { formatPetSex } from '@pet-records/domain/pets/profile-text';
import type { Pet } from '@pet-records/domain/tables/tables';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { type ReactNode, useState } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Icon } from '../../ui/icon';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface ProfileDetail {
  label: string;
  text: string;
}

/** The filled fields that the header has no room for. */
export function useProfileDetails(pet: Pet): ProfileDetail[] {
  const { formatDate } = useFormatter();
  const lookupIndex = useAppSelector(selectLookupIndex);
  const birthDateSuffix = pet.birthDateEstimated ? ' (estimated)' : '';
  return Object.entries({
    // The header shows the breed in place of the species.
    Species: pet.breed && getLookupLabel(lookupIndex, pet.speciesId),
    Sex: formatPetSex(pet),
    'Date of birth': pet.birthDate && formatDate(pet.birthDate) + birthDateSuffix,
    Group: pet.groupId && getLookupLabel(lookupIndex, pet.groupId),
    'Vet contact': pet.vetContact,
    'Care instructions': pet.careInstructions,
    Notes: pet.notes,
  }).flatMap(([label, text]) => (text ? [{ label, text }] : []));
}

export function ProfileDetailsRow({
  petName,
  details,
}: {
  petName: string;
  details: readonly ProfileDetail[];
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>
        <HStack gap="sm">
          <Icon source={NotebookText} size={18} color="primary" />
          <Text variant="label" color="primary" style={layoutStyles.fill}>
            Profile and care notes
          </Text>
          <Icon source={ChevronRight} color="textMuted" />
        </HStack>
      </Touchable>
      {isOpen && (
        <Sheet title={`About ${petName}`} onClose={() => setIsOpen(false)}>
          {/* Focusable, so that a keyboard can scroll long notes. */}
          <VStack gap="md" tabIndex={0}>
            {details.map(({ label, text }) => (
              <VStack key={label}>
                <Text variant="caption" color="textMuted" headingLevel={3}>
                  {label}
                </Text>
                <Text selectable>{text}</Text>
              </VStack>
            ))}
          </VStack>
        </Sheet>
      )}
    </>
  );
}
