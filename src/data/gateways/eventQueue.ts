export interface EventQueue<Event> {
  publish(event: Event): void;
  /** Also receives what was published while there was no listener. Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void;
}

/** Holds an event that launched the app until a screen is ready for it, and delivers it once. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];
  return {
    publish(event) {
      if (listeners.size === 0) {
        pendingEvents.push(event);
      }
      listeners.forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach(event => listener(event));
      return () => void listeners.delete(listener);
    },
  };
}
