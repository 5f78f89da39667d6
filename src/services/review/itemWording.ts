import { isNotificationEvent } from '../detection/incomingEvent';
import type { ReviewItem } from './reviewTable';

/** True when a new rule could read the item, so that its wording is worth showing and sharing. */
export function hasUnreadWording({ reason }: ReviewItem): boolean {
  return (
    reason === 'unreadable' ||
    reason === 'noReference' ||
    reason === 'unknownSender'
  );
}

export function getWording({ retainedEvent: event }: ReviewItem): string {
  return isNotificationEvent(event)
    ? `${event.title}\n${event.text}`.trim()
    : `${event.sender}\n${event.body}`;
}
