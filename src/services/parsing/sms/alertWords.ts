import { ACCOUNT } from '../vocabulary';

/** The words that a plain credit alert needs. None states a purpose, a condition or another rail. */
const ALERT_WORDS =
  `a an the and is are was has have had been got it there we you your ur ve this that just now
  to in into on at by for from frm of with via thru through using vide towards as under having
  dear hi hello hey greetings customer cust user users merchant member sir madam valued holder
  alert update info information notification inform details desc narration mode status type
  great good news yay congratulations thanks thank new incoming inward instantly online
  credit credited cr received deposited deposit debited sent paid transferred transfer trf tfr
  payment transaction trans tran txn trxn money fund funds amount amt sum rs inr rupees only
  success successful successfully completed done
  account acct acc ac savings saving current sb ca od cc bank bk branch ending linked
  upi bhim vpa qr code scan virtual address handle id app mobile mob mb phone banking onl
  phonepe paytm google gpay pay
  ref refno reference refid rrn utr txnid no num number name sender payer remitter
  date dated dt time today am pm ist hrs value
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july
  august september october november december
  bal balance avl avbl avlbl aval avail available avlbal total tot clear clr final updated
  closing ledger incl chq clg`.split(/\s+/);

// "Fino Payments Bank A/c".
const BANK_NAME = `(?:(?!(?:to|in|into|from|on|by|for|of|your|ur|is|credited) )[a-z&.-]{1,20} ){1,4}(?:bank\\b|${ACCOUNT})`;
// "Dear Asha Stores," and "Equitas:".
const GREETING_OR_HEADING =
  /^(?:(?:dear|hi|hello|hey) [^,!\d]{1,40}[,!]|[a-z]{2,20} ?[:-])/i;
// Letters that touch a digit belong to a date or an account number.
const UNKNOWN_WORD = new RegExp(
  `\\b(?=[a-z]{2,}\\b)(?!(?:${ALERT_WORDS.join('|')}|x+)\\b|${BANK_NAME})[a-z]+`,
  'gi'
);
const CLAUSE_END = /[-;()|]|,(?!\d)|$/;
// A subject in capitals, initials or an Indian script is the payee, not the owner.
const PAYEE_AS_SUBJECT = /^[^a-z:!]+[^a-z:!\d] received (?:Rs|INR|₹)/;
const PAYEE_IN_CAPITALS = / to (?:YO)?UR /;

/** In a UPI alert that is not all capitals, words in capitals are abbreviations and names. */
function allowsCapitals(clause: string): boolean {
  return (
    /\bupi\b/i.test(clause) &&
    /[a-z]{3}/.test(clause) &&
    !PAYEE_IN_CAPITALS.test(clause)
  );
}

/**
 * True when `statement`, up to the end of the clause at `lastFactIndex`, says only that money
 * came in. No list holds every other kind of credit, so any further word is a doubt.
 */
export function isPlainAlert(
  statement: string,
  lastFactIndex: number
): boolean {
  const clause = statement.slice(
    0,
    lastFactIndex + statement.slice(lastFactIndex).search(CLAUSE_END)
  );
  if (PAYEE_AS_SUBJECT.test(clause)) {
    return false;
  }
  const unknownWords = clause
    .replace(GREETING_OR_HEADING, '')
    .match(UNKNOWN_WORD);
  return (
    unknownWords === null ||
    (!/[a-z]/.test(unknownWords.join('')) && allowsCapitals(clause))
  );
}
