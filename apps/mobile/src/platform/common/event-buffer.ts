interface EventBuffer<Event> {
  emitEvent: (event: Event) => void;
  hasListener: () => boolean;
  /** Returns a function that removes the listener. */
  setListener: (listener: (event: Event) => void) => () => void;
}

/** Delivers each event once, and holds those that are emitted while there is no listener. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  const pendingEvents: Event[] = [];
  const enqueueEvent = (event: Event): void => void pendingEvents.push(event);
  let handleEvent = enqueueEvent;
  return {
    emitEvent: (event) => handleEvent(event),
    hasListener: () => handleEvent !== enqueueEvent,
    setListener(listener) {
      handleEvent = listener;
      for (const event of pendingEvents.splice(0)) listener(event);
      return () => void (handleEvent = enqueueEvent);
    },
  };
}
