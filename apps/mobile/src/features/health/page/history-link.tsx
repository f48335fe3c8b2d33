import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '../../../store/hooks';
import { Button } from '../../../ui/button';

export function HistoryLink({ treatment: { entry } }: { treatment: Treatment }): ReactNode {
  return (
    <Button
      variant="text"
      label={useFormatter().formatMessage('treatments.doses.history')}
      onPress={() => router.navigate(`/pets/${entry.petId}/health/${entry.id}/history`)}
    />
  );
}
