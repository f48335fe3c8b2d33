import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/services-context';

/** At launch, reopens the screen whose photo pick the system interrupted. It takes the images. */
export function InterruptedPickRedirect(): null {
  const { photoPicker } = useServices();
  useEffect(() => {
    void photoPicker.getInterruptedScreenPath().then((path) => {
      if (path !== null) router.navigate(path);
    });
  }, [photoPicker]);
  return null;
}
