export { EntrySheet } from './EntrySheet';
export { PartyField } from './components/PartyField';
export { DirectionButtons } from './components/DirectionButtons';
