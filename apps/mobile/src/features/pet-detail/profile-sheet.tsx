import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import { formatPetSex } from '@pet-records/domain/pets/profile-text';
import type { Pet } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { VStack } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { ContactLinks } from './contact-links';

/** The filled fields that the header has no room for, with those needed in a hurry first. */
export function ProfileSheet({ pet, onClose }: { pet: Pet; onClose: () => void }): ReactNode {
  const formatter = useFormatter();
  const { formatMessage, formatDate } = formatter;
  const lookupIndex = useAppSelector(selectLookupIndex);
  const date = pet.birthDate && formatDate(pet.birthDate);
  const details = [
    ['vetContact', pet.vetContact],
    ['careInstructions', pet.careInstructions],
    ['microchip', pet.microchip],
    ['species', getLookupLabel(lookupIndex, pet.speciesId)],
    ['sex', formatPetSex(pet, formatter)],
    [
      'birthDate',
      date && pet.birthDateEstimated
        ? formatMessage('overview.profile.estimatedDate', { date })
        : date,
    ],
    ['group', pet.groupId && getLookupLabel(lookupIndex, pet.groupId)],
    ['notes', pet.notes],
  ] as const;
  return (
    <Sheet title={formatMessage('overview.profile.title', { name: pet.name })} onClose={onClose}>
      {/* Focusable, so that a keyboard can scroll long notes. */}
      <VStack gap="md" tabIndex={0}>
        {details.map(
          ([name, text]) =>
            text !== null && (
              <VStack key={name}>
                <Text variant="caption" color="textMuted" headingLevel={3}>
                  {formatMessage(`overview.profile.${name}`)}
                </Text>
                <Text selectable>{text}</Text>
                {name === 'vetContact' && <ContactLinks text={text} />}
              </VStack>
            ),
        )}
      </VStack>
    </Sheet>
  );
}
