export const CURRENCY = '(?:\\b(?:rs|inr|rupees)|₹|रु(?:पये)?)';
export const ACCOUNT = '(?:a/c|\\bacc?t?\\b|\\baccount)';
export const YOUR = '\\b(?:your|ur)\\b';
export const REFERENCE_LABEL =
  '(?:upi|ref(?:erence)?|rrn|utr|txn|trxn|tran(?:s|saction)?)';
/** What may stand between a reference's label and its digits. */
export const REFERENCE_FILLER =
  '(?:[\\s.:#=/_()-]{0,4}(?:संदर्भ|संख्या|no|num|number|id|is|cr|credit|p2[apm])){0,3}[\\s.:#=/_()-]{0,4}';
export const BALANCE_LABEL =
  '(?:(?:avl|avbl|avlbl|aval|avail|available|total|clear|clr|current|final|new|updated)\\.? ?)?bal(?:ance)?\\b';
/** An initial or a short form. The dot after it does not end a name. */
export const NAME_ABBREVIATION =
  '(?:[a-z]|mr|mrs|ms|dr|md|miss|prof|adv|st|ch|sk|kr|km|kum|smt|shri|sri|mohd|pvt|bros|co)';
