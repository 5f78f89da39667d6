export { LedgerScreen } from './LedgerScreen';
export { PartyDetailScreen } from './PartyDetailScreen';
