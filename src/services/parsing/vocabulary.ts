export const CURRENCY =
  '(?:\\b(?:rs|inr|rupees?)(?![a-z])|₹|रुप(?:ये|ए)|र[ुू](?=[. \\d]))';
export const ACCOUNT = '(?:a/c|\\bacc?t?\\b|\\baccount)';
export const YOUR = '\\b(?:your|ur|yr)\\b';
/** The last is P2A and its like, whose digit is 0 in a template. */
export const REFERENCE_LABEL =
  '(?:upi|ref(?:erence)?|rrn|utr|txn|trxn|trn|tran(?:s|saction)?|p\\d[apmv])';
/** What may stand between a reference's label and its digits. */
export const REFERENCE_FILLER =
  '(?:[\\s.:#=/_()-]{0,4}(?:no|num|number|id|is|cr|credit|inward)){0,3}[\\s.:#=/_()[\\]>-]{0,4}';
/** All that precedes a reference's digits, as in "UPI Ref No: ". */
export const REFERENCE_PREFIX = `(?:${REFERENCE_LABEL}[ .]{0,2}){1,3}${REFERENCE_FILLER}`;
export const BALANCE_LABEL =
  '(?:(?:av|avb|avl|avbl|avlbl|aval|avail|available|tot|total|clear|clr|curr|current|final|new|net|updated|opening|closing|ledger|combined)\\.? ?){0,2}bal(?:ance)?\\b';
/** An initial or a short form. The dot after it does not end a name. */
export const NAME_ABBREVIATION =
  '(?:[a-z]|mr|mrs|ms|dr|er|md|mo|miss|prof|adv|capt|col|lt|maj|rev|fr|sr|st|ch|sk|sh|kr|km|ku|pd|pt|kum|smt|shri|sri|mohd|pvt|bros|co|engg|ent|inds|mfg|gen|med|elec)';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
