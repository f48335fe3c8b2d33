import { useEffect, useEffectEvent } from 'react';

import { type LeaveHandler, useRouteGuard } from './use-route-guard';

/** Also guards what bypasses the router: the browser's Back button, reloading and closing the tab. */
export function useLeaveGuard(isActive: boolean, onLeave: LeaveHandler): void {
  useRouteGuard(isActive, onLeave);

  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onLeave(() => navigation.traverseTo(event.destination.key));
  });

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const { signal } = controller;
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    if ('navigation' in window) {
      navigation.addEventListener('navigate', (event) => handleNavigate(event), { signal });
    }
    return () => controller.abort();
  }, [isActive]);
}
