import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import { listObservationHistories } from '@pet-records/domain/observations/observation-history';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { SelectInput } from '../../ui/inputs/select-input';

interface ObservationTypeInputProps {
  petId: string;
  /** Empty for all types. */
  typeId: string;
  onChange: (typeId: string) => void;
}

/** Offers the types that the pet has observations of. */
export function ObservationTypeInput({
  petId,
  typeId,
  onChange,
}: ObservationTypeInputProps): ReactNode {
  const { formatMessage } = useFormatter();
  const lookupIndex = useAppSelector(selectLookupIndex);
  const records = useAppSelector((state) => selectRecordsByPetId(state, petId));
  const typeOptions = (records ? listObservationHistories(records, lookupIndex) : []).map(
    (history) => ({
      value: history.typeId,
      label: getLookupLabel(lookupIndex, history.typeId),
    }),
  );
  return (
    <SelectInput
      label={formatMessage('common.type')}
      options={[{ value: '', label: formatMessage('reports.form.allTypes') }, ...typeOptions]}
      value={typeId}
      unlistedValueText={getLookupLabel(lookupIndex, typeId)}
      onChange={onChange}
    />
  );
}
