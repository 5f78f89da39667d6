import assert from 'node:assert/strict';
import type { TransactionRow } from '../../src/types/records';

/** What the final books must show for one payment, which its unique amount identifies. */
interface ExpectedPayment {
  /** `either` after concurrent actions, where last-write-wins may choose one or the other. */
  presence: 'present' | 'absent' | 'either';
  /** Each edit appends its tag to the note, so a note lists the edits that its phone had seen. */
  editTags: string[];
  /** Undefined when concurrent edits leave the winner open. */
  note: string | null | undefined;
}

export type ExpectedBooks = Map<number, ExpectedPayment>;

const hasSeenAllEdits = (payment: ExpectedPayment, row: TransactionRow) =>
  payment.editTags.every((tag) => row.note?.includes(tag));

export function expectPayment(books: ExpectedBooks, amountPaise: number) {
  books.set(amountPaise, { presence: 'present', editTags: [], note: null });
}

export function expectEdit(
  books: ExpectedBooks,
  row: TransactionRow,
  tag: string
) {
  const payment = books.get(row.amountPaise);
  if (payment) {
    payment.note = hasSeenAllEdits(payment, row)
      ? `${row.note ?? ''}${tag}`
      : undefined;
    payment.editTags.push(tag);
    if (payment.presence === 'absent') {
      payment.presence = 'either';
    }
  }
}

export function expectDeletion(books: ExpectedBooks, row: TransactionRow) {
  const payment = books.get(row.amountPaise);
  if (payment && payment.presence !== 'either') {
    payment.presence = hasSeenAllEdits(payment, row) ? 'absent' : 'either';
  }
}

/** For a deletion that the server has forgotten while a phone can still upload the payment. */
export function allowReappearance(books: ExpectedBooks, amountPaise: number) {
  const payment = books.get(amountPaise);
  if (payment?.presence === 'absent') {
    payment.presence = 'either';
  }
}

/** Returns how many payments had a definite expectation. */
export function assertBooks(books: ExpectedBooks, rows: TransactionRow[]) {
  const counts = { present: 0, absent: 0, either: 0 };
  for (const [amountPaise, { presence, note }] of books) {
    const matches = rows.filter((row) => row.amountPaise === amountPaise);
    assert.ok(matches.length <= 1, `amountPaise=${amountPaise} was doubled`);
    if (presence === 'present') {
      assert.equal(matches.length, 1, `amountPaise=${amountPaise} was lost`);
      assert.ok(
        note === undefined || matches[0].note === note,
        `amountPaise=${amountPaise} lost its last edit`
      );
    } else if (presence === 'absent') {
      assert.equal(
        matches.length,
        0,
        `amountPaise=${amountPaise} reappeared after its deletion`
      );
    }
    counts[presence] += 1;
  }
  return counts;
}
