import type { EventParser } from '../../types/detection';
import { parseAmountInput } from '../../utils/money';
import { isNotificationEvent } from '../detection/incomingEvent';
import { parserRules } from '../store/schema';
import type { Store } from '../store/store';
import { BUNDLED_RULES, RULES_VERSION } from './parserRules';

/** Seeds the bundled rules when the store's are of another version, and builds the parser from the store. */
export async function loadEventParser(store: Store): Promise<EventParser> {
  let stored = await store.read(({ orm }) => orm.select().from(parserRules));
  if (stored[0]?.version !== RULES_VERSION) {
    stored = BUNDLED_RULES.map((rule, position) => ({
      position,
      version: RULES_VERSION,
      rule,
    }));
    await store.write(async ({ orm }) => {
      await orm.delete(parserRules);
      await orm.insert(parserRules).values(stored);
    });
  }
  return (event) => {
    for (const { rule } of stored) {
      const match =
        isNotificationEvent(event) && event.packageName === rule.packageName
          ? new RegExp(rule.pattern).exec(event.text)
          : null;
      const amount = parseAmountInput(match?.[rule.amountGroup] ?? '');
      if (match && amount.isValid) {
        const upiRef = (rule.refGroup && match[rule.refGroup]) || null;
        const partyName = match[rule.partyGroup] ?? '';
        return {
          kind: 'payment',
          payment: {
            amountPaise: amount.amountPaise,
            partyName,
            upiApp: rule.upiApp,
            upiRef,
            appTransactionId: null,
          },
        };
      }
    }
    return { kind: 'ignored' };
  };
}
