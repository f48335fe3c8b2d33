import { lazy, type ReactNode, Suspense } from 'react';

import { PetGrid, type PetGridProps } from './pet-grid';

function ButtonOnlyGrid(props: PetGridProps): ReactNode {
  return <PetGrid {...props} hasMoveButtons />;
}

// Keeps the gesture and animation libraries out of start-up. A browser that is offline cannot
// fetch them, and the list must still work there.
const SortablePetGrid = lazy(() =>
  import('./sortable-pet-grid').then(
    (module) => ({ default: module.SortablePetGrid }),
    (error: unknown) => {
      console.warn('Loading sortable-pet-grid failed', error);
      return { default: ButtonOnlyGrid };
    },
  ),
);

export function CustomOrderGrid(props: PetGridProps): ReactNode {
  return (
    <Suspense fallback={<ButtonOnlyGrid {...props} />}>
      <SortablePetGrid {...props} />
    </Suspense>
  );
}
