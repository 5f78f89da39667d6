import moment from 'moment';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../protocol/records';
import type { Direction, TransactionRow } from '../../types/records';
import {
  formatDecimalAmount,
  parseAmountInput,
  type AmountError,
} from '../../utils/money';
import { createNameKey } from '../../utils/names';
import { collapseWhitespace } from '../../utils/text';
import type { Store } from '../store/store';
import type { EntryFields } from './entryActions';
import { NO_PARTY, selectParty, type PartyChoice } from './partyChoice';
import { findPartiesByName, getParty } from './partyQueries';

export interface EntryForm {
  amount: string;
  party: PartyChoice;
  note: string;
  /** Null for the time of saving. */
  occurredAt: number | null;
  /** The name on the unlinked entry being corrected. Leaving it as it is does not link cash. */
  unlinkedName?: string;
}

type PartyError = 'partyRequired' | 'partyAmbiguous' | 'nameTooLong';

export interface EntryFormErrors {
  amount?: AmountError;
  party?: PartyError;
  note?: 'noteTooLong';
}

export type EntryFormResult =
  | { isValid: true; fields: EntryFields }
  | { isValid: false; errors: EntryFormErrors };

type PartyResult =
  | { isValid: true; choice: PartyChoice }
  | { isValid: false; error: PartyError };

export function createEntryForm(party: PartyChoice = NO_PARTY): EntryForm {
  return { amount: '', party, note: '', occurredAt: null };
}

/** Returns the form that corrects `entry`, with its party's current name. */
export async function loadCorrectionForm(
  store: Store,
  entry: TransactionRow
): Promise<EntryForm> {
  const party =
    entry.partyId === null ? null : await getParty(store, entry.partyId);
  return {
    amount: formatDecimalAmount(entry.amountPaise),
    party: party ? selectParty(party) : { kind: 'text', name: entry.partyName },
    note: entry.note ?? '',
    occurredAt: entry.occurredAt,
    unlinkedName: party ? undefined : entry.partyName,
  };
}

/** Returns `time` moved to the local day of `dayTime`, and no later than `now`. */
export function moveToDay(time: number, dayTime: number, now: number): number {
  const { hours, minutes, seconds, milliseconds } = moment(time).toObject();
  return Math.min(
    moment(dayTime).set({ hours, minutes, seconds, milliseconds }).valueOf(),
    now
  );
}

/** Typed text means the one party with that name. With no such party, credit adds one and cash keeps the text. */
async function resolveParty(
  store: Store,
  { party, unlinkedName }: EntryForm,
  direction: Direction
): Promise<PartyResult> {
  const name = collapseWhitespace(party.name);
  const isCredit = direction === 'given';
  if (name.length > MAX_NAME_LENGTH) {
    return { isValid: false, error: 'nameTooLong' };
  }
  if (party.kind !== 'text') {
    return { isValid: true, choice: party };
  }
  if (createNameKey(name) === '') {
    return isCredit
      ? { isValid: false, error: 'partyRequired' }
      : { isValid: true, choice: NO_PARTY };
  }
  if (!isCredit && name === unlinkedName) {
    return { isValid: true, choice: { kind: 'text', name } };
  }
  const [match, otherMatch] = await store.read((database) =>
    findPartiesByName(database, name)
  );
  if (otherMatch) {
    return { isValid: false, error: 'partyAmbiguous' };
  }
  return {
    isValid: true,
    choice: match
      ? selectParty(match)
      : { kind: isCredit ? 'new' : 'text', name },
  };
}

export async function parseEntryForm(
  store: Store,
  form: EntryForm,
  direction: Direction
): Promise<EntryFormResult> {
  const amount = parseAmountInput(form.amount);
  const party = await resolveParty(store, form, direction);
  const note = form.note.trim();
  const isNoteValid = note.length <= MAX_NOTE_LENGTH;
  if (!amount.isValid || !party.isValid || !isNoteValid) {
    return {
      isValid: false,
      errors: {
        amount: amount.isValid ? undefined : amount.error,
        party: party.isValid ? undefined : party.error,
        note: isNoteValid ? undefined : 'noteTooLong',
      },
    };
  }
  return {
    isValid: true,
    fields: {
      amountPaise: amount.amountPaise,
      direction,
      party: party.choice,
      note: note || null,
      occurredAt: form.occurredAt,
    },
  };
}
