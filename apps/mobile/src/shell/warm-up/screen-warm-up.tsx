import type { PetRecords } from '@pet-records/domain/tables/tables';
import { type ComponentType, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetDetail } from '../../features/pet-detail/pet-detail-screen';
import { useAppStore } from '../../store/hooks';
import { selectListedPets } from '../../store/pets/pet-list-selectors';
import { selectPetRecords } from '../../store/pets/pet-selectors';
import { SampleBoundary } from './sample-boundary';

type ScreenSample = ComponentType<{ records: PetRecords }>;

const PetDetailSample: ScreenSample = ({ records }) => <PetDetail pet={records.pet} />;

/**
 * Renders the largest screens for the first pet, one at a time at a low priority, and unmounts each
 * before any paint. A first render compiles code and creates styles and formatters, which the
 * user's first tap then does not wait for.
 */
export function ScreenWarmUp(): ReactNode {
  const store = useAppStore();
  const [records] = useState(() => {
    const [pet] = selectListedPets(store.getState());
    return pet && selectPetRecords(store.getState(), pet);
  });
  const [samples, setSamples] = useState<ScreenSample[]>([PetDetailSample]);
  const [sampleIndex, setSampleIndex] = useState(0);
  const Sample = samples[sampleIndex];
  const isDeferredRender = useDeferredValue<typeof Sample | null>(Sample, null) === Sample;

  useEffect(() => {
    if (!records) return;
    // A static import would evaluate these screens' modules before the first frame.
    import('./screen-samples').then(
      ({ SCREEN_SAMPLES }) => setSamples([PetDetailSample, ...SCREEN_SAMPLES]),
      (error: unknown) => console.warn('Loading screen-samples failed', error),
    );
  }, [records]);

  if (!records || !Sample || !isDeferredRender) return null;
  return (
    <View ref={() => setSampleIndex(sampleIndex + 1)} style={styles.hidden}>
      <SampleBoundary>
        <Sample records={records} />
      </SampleBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
