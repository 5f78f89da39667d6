import { yieldToEventLoop } from '../../utils/async';
import type { Store } from './store';

/** A live payment waits at most this long, plus one step, for the JavaScript thread. */
const TIME_SLICE_MS = 8;

/** Paces a long computation that runs outside the store's operations. */
export interface TimeSlicer {
  isSliceOver(): boolean;
  /** Lets pending events run first, and a live payment commit. */
  startNextSlice(): Promise<void>;
}

export function createTimeSlicer(store: Store): TimeSlicer {
  let sliceStart = Date.now();
  return {
    isSliceOver: () => Math.abs(Date.now() - sliceStart) >= TIME_SLICE_MS,
    async startNextSlice() {
      await yieldToEventLoop();
      // Otherwise each of the payment's statements would wait for a whole slice.
      await store.waitForUrgentWrites();
      sliceStart = Date.now();
    },
  };
}
