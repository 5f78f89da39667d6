export type Unsubscribe = () => void;

/** State owned by a service; components read it with `useObservable`. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}
