import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../store/hooks';
import { selectListedPets } from '../../store/pets/pet-list-selectors';
import { PetDetail } from './pet-detail-screen';

/**
 * Renders Pet Detail once at a low priority, and unmounts it before any paint. Its first render
 * compiles code and creates styles and formatters, which the user's first tap then does not wait for.
 */
export function PetDetailWarmUp(): ReactNode {
  const store = useAppStore();
  const [pet, setPet] = useState(() => selectListedPets(store.getState())[0]);
  const isDeferredRender = useDeferredValue(true, false);
  if (!pet || !isDeferredRender) return null;
  return (
    <View ref={() => setPet(undefined)} style={styles.hidden}>
      <PetDetail pet={pet} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
