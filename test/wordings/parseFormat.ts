import { createSeededRandom } from '../../dev/sampleShop/seededRandom';
import { createEventParser } from '../../src/services/parsing/createEventParser';
import { BUNDLED_RULES } from '../../src/services/parsing/parserRules';
import { fillFormat, PAYER_NAMES, type PaymentFields } from './fillFormat';
import type { MessageFormat } from './formatFile';

export const parseEvent = createEventParser(BUNDLED_RULES);

/** Parses `messageCount` messages of `format`. The same format always gives the same messages. */
export function parseFormat(
  format: MessageFormat,
  messageCount: number,
  payerNames = PAYER_NAMES
) {
  const random = createSeededRandom(
    [...format.fields.join()].reduce(
      (sum, character) => sum + character.codePointAt(0),
      0
    )
  );
  return Array.from({ length: messageCount }, () => {
    const { event, expected } = fillFormat(format, random, payerNames);
    const result = parseEvent(event);
    let actual: PaymentFields | null = null;
    if (result.kind === 'payment') {
      const { amountPaise, partyName, upiRef } = result.payment;
      actual = { amountPaise, partyName, upiRef };
    }
    return {
      event,
      expected,
      actual,
      doubtfulPayment: result.kind === 'review' ? result.doubtfulPayment : null,
    };
  });
}
