import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onClose` for the browser's Back and Forward buttons, which would otherwise leave a sheet open
 * over another screen. The screen stays if the browser allows it, as with Android's back button.
 */
export function useCloseOnHistoryChange(onClose: () => void): void {
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated) return;
    event.preventDefault();
    onClose();
  });

  useEffect(() => {
    if (!('navigation' in window)) return;
    const controller = new AbortController();
    const { signal } = controller;
    navigation.addEventListener('navigate', (event) => handleNavigate(event), { signal });
    return () => controller.abort();
  }, []);
}
