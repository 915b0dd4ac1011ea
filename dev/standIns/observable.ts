export interface Emitter<Event> {
  emit(event: Event): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** An immutable state object with the contract of React's `useSyncExternalStore`. */
export interface Observable<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
  subscribe(listener: (state: State) => void): () => void;
}

export function createObservable<State extends object>(initialState: State): Observable<State> {
  const emitter = createEmitter<State>();
  let state = initialState;
  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      emitter.emit(state);
    },
    subscribe: emitter.subscribe,
  };
}
