import type { Observable, Unsubscribe } from '../types/observable';

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export interface MutableObservable<State> extends Observable<State> {
  setState(state: State): void;
}

export function createObservable<State>(
  initialState: State
): MutableObservable<State> {
  const changes = createEmitter();
  let currentState = initialState;
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      if (state !== currentState) {
        currentState = state;
        changes.emit();
      }
    },
  };
}
