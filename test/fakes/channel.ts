import type { Unsubscribe } from '../../src/services/types';

/** Passes events to one listener, and holds those sent before there is one. */
export function createChannel<Event>() {
  const heldEvents: Event[] = [];
  let currentListener: ((event: Event) => void) | null = null;
  return {
    send(event: Event): void {
      if (currentListener) currentListener(event);
      else heldEvents.push(event);
    },
    addListener(listener: (event: Event) => void): Unsubscribe {
      currentListener = listener;
      heldEvents.splice(0).forEach(listener);
      return () => {
        currentListener = null;
      };
    },
  };
}
