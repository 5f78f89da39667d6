import type { EventParser } from '../../types/detection';
import type { ParserRule } from '../../types/parserRule';
import { groupByKey } from '../../utils/collections';
import { isNotificationEvent } from '../detection/incomingEvent';
import { parseNotification } from './notifications/parseNotification';
import { IGNORED } from './paymentFacts';
import { parseSms } from './sms/parseSms';

/** A notification from a package that has no rule is ignored unread. */
export function createEventParser(rules: readonly ParserRule[]): EventParser {
  const rulesByPackage = groupByKey(rules, (rule) => rule.packageName);
  return (event) => {
    if (!isNotificationEvent(event)) {
      return parseSms(event);
    }
    const packageRules = rulesByPackage.get(event.packageName);
    return packageRules ? parseNotification(event, packageRules) : IGNORED;
  };
}
