import type { CodeSenders } from '../senders/codeSender';
import type { ServerStore } from '../store';

export interface RouteContext {
  store: ServerStore;
  codeSenders: CodeSenders;
  /** Returns epoch milliseconds. */
  getTime(): number;
  codesPerAddressPerHour: number;
  pullPageSize: number;
}
