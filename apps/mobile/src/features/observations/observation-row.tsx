import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';
import {
  formatDurationSec,
  formatReading,
} from '@pet-records/domain/observations/observation-text';
import { isReading } from '@pet-records/domain/observations/readings';
import type { Observation } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode } from 'react';

import { openRecord } from '../../shared/navigation/routes';
import { useFormatter } from '../../store/hooks';
import { ListRow } from '../../ui/list-row';
import { useObservationTime } from './use-observation-time';

interface ObservationRowProps {
  observation: Observation;
  typeLabel: string;
}

export const ObservationRow = memo(function ObservationRow({
  observation,
  typeLabel,
}: ObservationRowProps): ReactNode {
  const formatter = useFormatter();
  const { durationSec, notes } = observation;
  const measurements = joinParts(
    isReading(observation) && formatReading(observation, formatter),
    durationSec !== null && formatDurationSec(durationSec, formatter),
  );
  return (
    <ListRow
      title={measurements || typeLabel}
      subtitle={joinParts(useObservationTime(observation), getFirstLine(notes))}
      onPress={() => openRecord('observations', observation)}
    />
  );
});
