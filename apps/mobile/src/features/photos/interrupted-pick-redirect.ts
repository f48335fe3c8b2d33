import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/services-context';

/** At launch, reopens the screen whose photo pick the system interrupted. It takes the images. */
export function InterruptedPickRedirect(): null {
  const { photoPicker } = useServices();
  useEffect(() => {
    void photoPicker.getInterruptedScreenPath().then((path) => {
      // The path is one of the app's own routes, stored when the pick began.
      if (path !== null) router.navigate(path as Href);
    });
  }, [photoPicker]);
  return null;
}
