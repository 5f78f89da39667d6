import { compileGlobalPattern, cutAtPattern } from '../../patterns';
import { CURRENCY, NAME_ABBREVIATION } from '../../vocabulary';
import { ADVICE_START } from '../../words/adviceWords';
import { DENIAL } from '../../words/otherWords';
import { classifySentence } from './sentenceKind';

export interface TemplateParts {
  /** The sentences about the transaction, one a line. */
  statement: string;
  /** The statement with the greetings, asides and signature around it. */
  textWithoutAdvice: string;
}

const ABBREVIATION = `(?:\\b(?:${NAME_ABBREVIATION}|rs|inr|no|ref|ac|acct|amt|avl|avail|clr|bal|dt|id|txn|re?cv?d|incl)|रु|रू|सं|नं|क्र|दि)`;
// "Cr." also ends the sentence of a balance.
const INNER_DOT = `\\.(?:(?=\\.*\\d)|(?<=${ABBREVIATION}\\.)|(?<=\\b[cd]r\\.)(?= ?(?:${CURRENCY}|(?:to|in|by|from|with)\\b)))`;
const SENTENCE = compileGlobalPattern(`(?:[^.!?।\\n]|${INNER_DOT})+[.!?।]*`);
const SIGNATURE = /(?:[-|]|\)(?=[A-Z]+\.?$))[^\d|]{0,80}$/;

function removeSignature(text: string): string {
  return text.replace(SIGNATURE, (signature) =>
    DENIAL.test(signature) ? signature : ''
  );
}

/** `factIndexes` are the positions in `template` of the amount, the reference and the payer. */
export function splitTemplate(
  template: string,
  factIndexes: number[]
): TemplateParts {
  const statement: string[] = [];
  const textWithoutAdvice: string[] = [];
  const lastFactIndex = Math.max(...factIndexes);
  for (const { 0: sentence, index } of template.matchAll(SENTENCE)) {
    const factIndex = Math.max(
      ...factIndexes.filter((candidate) => candidate < index + sentence.length)
    );
    // Advice and the signature can only follow the sentence's last fact.
    const head = template.slice(index, Math.max(factIndex, index));
    const tail = cutAtPattern(sentence.slice(head.length), ADVICE_START);
    const kind =
      factIndex >= index
        ? 'statement'
        : classifySentence(sentence, tail, index > lastFactIndex);
    if (kind !== 'advice') {
      textWithoutAdvice.push((head + tail).trim());
    }
    if (kind === 'statement') {
      const isSigned = factIndex >= index && factIndex === lastFactIndex;
      statement.push((head + (isSigned ? removeSignature(tail) : tail)).trim());
    }
  }
  return {
    statement: statement.join('\n'),
    textWithoutAdvice: textWithoutAdvice.join('\n'),
  };
}
