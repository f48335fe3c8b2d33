import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetDetail } from '../../features/pet-detail/pet-detail-screen';
import { useAppStore } from '../../store/hooks';
import { selectListedPets } from '../../store/pets/pet-list-selectors';
import { selectPetRecords } from '../../store/pets/pet-selectors';
import { SampleBoundary } from './sample-boundary';

const MAX_PET_COUNT = 4;

/**
 * Renders Pet Detail for the first pets and the other large screens for one, in turn at a low
 * priority, and unmounts each before any paint. A first render compiles code and creates styles,
 * formatters and a pet's indexes, which the user's first tap then does not wait for.
 */
export function ScreenWarmUp(): ReactNode {
  const store = useAppStore();
  const [pets] = useState(() => selectListedPets(store.getState()).slice(0, MAX_PET_COUNT));
  const [samples, setSamples] = useState(() => pets.map((pet) => <PetDetail pet={pet} />));
  const [sampleIndex, setSampleIndex] = useState(0);
  const sample = samples[sampleIndex];
  const isDeferredRender = useDeferredValue<typeof sample | null>(sample, null) === sample;

  useEffect(() => {
    if (!pets[0]) return;
    const records = selectPetRecords(store.getState(), pets[0]);
    // A static import would evaluate these screens' modules before the first frame.
    import('./screen-samples').then(
      ({ SCREEN_SAMPLES }) =>
        setSamples((petSamples) => [
          ...petSamples,
          ...SCREEN_SAMPLES.map((Sample) => <Sample records={records} />),
        ]),
      (error: unknown) => console.warn('Loading screen-samples failed', error),
    );
  }, [pets, store]);

  if (!sample || !isDeferredRender) return null;
  return (
    <View ref={() => setSampleIndex(sampleIndex + 1)} style={styles.hidden}>
      <SampleBoundary>{sample}</SampleBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
