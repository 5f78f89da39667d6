import { compileGlobalPattern } from '../../patterns';
import { ACCOUNT, YOUR } from '../../vocabulary';
import { listUnknownWords } from '../../words/classifyWords';

const NAME_WORD =
  '(?:(?!(?:to|in|into|from|on|by|for|of|as|your|ur|is|credited) )[a-z&.+-]{1,20} )';
/** The positions where a bank puts its own name, its product's or the owner's. */
const PROPER_NAMES = compileGlobalPattern(
  '^\\n*[a-z.+ ]{2,32} ?[:-]',
  '(?:^|\\n)[a-z./& ]{2,40}, (?=your?\\b)',
  `\\b${NAME_WORD}{1,4}(?:bank\\b|(?:qr|app|soundbox)\\b|(?<=bhim \\w{1,12} )upi|br(?:anch)?\\b|sfb\\b)`,
  `${YOUR} ${NAME_WORD}{1,4}${ACCOUNT}`,
  '(?:[\\u0900-\\u097f]{1,20}[ -]){1,3}(?:बैंक|बँक|यूपीआई|upi|qr)|(?:बैंक|बँक) ऑ\\S+ \\S+',
  '(?:\\b(?:dear|hi|hello|hey|namas[a-z]+|vanakkam|priy[ae])|प्रिय|नमस्ते) [^,!:\\d\\n]{1,40}[,!:]',
  '(?:\\b(?:br|branch|fvg|favou?ring|favou?r of)[ :-]{1,3}|(?<=merchant[^]{1,80} received )at |\\] )[a-z -]{1,30}'
);
// The name of the shop or of an app. Case-sensitive, so that a message in capitals has none.
const CAPITALISED_NAME =
  /\b(?:at|for|of|on|in|to:?|from|shop|store|outlet|via|using|through|thru|with|by)(?: your)?(?: [a-z]?[A-Z][\w&.']*)+|\b[A-Z]?[a-z]+[A-Z]\w*/g;

/**
 * True when `statement` says only that money came in. No list holds every other kind of credit,
 * so an unknown word is a doubt. With `allowsNames`, capitalised words after a preposition are not.
 */
export function isPlainAlert(statement: string, allowsNames: boolean): boolean {
  const names = allowsNames
    ? listUnknownWords(statement.match(CAPITALISED_NAME)?.join(' ') ?? '')
    : [];
  return listUnknownWords(statement.replace(PROPER_NAMES, ' ')).every((word) =>
    names.includes(word)
  );
}
