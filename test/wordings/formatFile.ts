import { readFileSync } from 'node:fs';

/** A message with placeholders, such as `{amount}`, where its values stand. */
export interface MessageFormat {
  lineNumber: number;
  isPayment: boolean;
  /** An SMS sender or an Android package. */
  source: string;
  /** The body of an SMS, or the title and text of a notification. */
  fields: string[];
}

const FIELD_SEPARATOR = / ¦ ?/;

/** Reads lines of `payment|other ¦ source ¦ body` or `… ¦ title ¦ text`. `\n` stands for a line break. */
export function readFormatFile(filePath: string): MessageFormat[] {
  return new TextDecoder()
    .decode(readFileSync(filePath))
    .split(/\r?\n/)
    .flatMap((line, index) => {
      if (line.trim() === '' || line.startsWith('#')) {
        return [];
      }
      const [label, source, ...fields] = line
        .replaceAll('\\n', '\n')
        .split(FIELD_SEPARATOR);
      if (
        !['payment', 'other'].includes(label) ||
        ![1, 2].includes(fields.length)
      ) {
        throw new Error(
          `${filePath}:${index + 1}: expected "payment" or "other", a source, and one or two fields`
        );
      }
      return {
        lineNumber: index + 1,
        isPayment: label === 'payment',
        source,
        fields,
      };
    });
}
