import { compileGlobalPattern } from '../../patterns';
import { ACCOUNT, YOUR } from '../../vocabulary';
import {
  hasOtherCreditWord,
  listUnknownWords,
} from '../../words/classifyWords';

const NAME_WORDS =
  '(?:(?!(?:to|in|into|from|on|by|for|of|as|your|ur|is|credited) )[a-z&.+-]{1,20} ){1,4}';
/** The positions where a bank puts its own name, its product's or the owner's. */
const PROPER_NAMES = compileGlobalPattern(
  // "InstaBIZ:", "Dear Tulsi Stores," and "Tulsi Stores, your …".
  '^[a-z\\u0900-\\u0dff.+ ]{2,32} ?[:-]',
  '(?:\\b(?:dear|hi|hello|hey|namas[a-z]+|vanakkam|priy[ae])|प्रिय|नमस्ते) [^,!:\\d\\n]{1,40}[,!:]',
  '(?<=^|\\n|:)[a-z./& ]{2,40}, (?=your?\\b)',
  // "Tulsi Sahakari Bank", "Vyapar QR" and "your Zenith account".
  `\\b${NAME_WORDS}(?:bank|sfb|qr|app|soundbox|br|branch|(?<=bhim \\w{1,12} )upi)\\b`,
  `${YOUR} ${NAME_WORDS}${ACCOUNT}`,
  '(?:[\\u0900-\\u097f]{1,20}[ -]){1,3}(?:बैंक|बँक|यूपीआई|upi|qr)|(?:बैंक|बँक) ऑ\\S+ \\S+',
  // The branch or the shop.
  '(?:\\b(?:br|branch|fvg|favou?ring|favou?r of)[ :-]{1,3}|received at (?=.{1,40} (?:[mt]id|via upi)\\b)|\\] )[a-z -]{1,30}'
);
// The name of the shop or of an app. Case-sensitive, so that a message in capitals has none.
const CAPITALISED_NAME =
  /\b(?:at|[Ff]or|of|on|in|into|to|from|via|using|through|thru|with|by|[Ss]hop|[Ss]tore|[Oo]utlet):?(?: your)?(?: [a-z]?[A-Z][\w&.']*)+|\b[A-Z]?[a-z]+[A-Z]\w*/g;

/**
 * True when `statement` says only that money came in. No list holds every other kind of credit,
 * so an unknown word is a doubt. With `allowsNames`, capitalised words after a preposition are not.
 */
export function isPlainAlert(statement: string, allowsNames: boolean): boolean {
  if (listUnknownWords(statement).length === 0) {
    return true;
  }
  const names = allowsNames
    ? listUnknownWords(statement.match(CAPITALISED_NAME)?.join(' ') ?? '')
    : [];
  return listUnknownWords(statement.replace(PROPER_NAMES, ' ')).every(
    (word) => names.includes(word) && !hasOtherCreditWord(word)
  );
}
