export { LockGate } from './LockGate';
export { LockSwitchRow } from './LockSwitchRow';
