import type { EventQueue, QueuedEvent } from '../../types/device';

const PAGE_SIZE = 50;

/** Awaits `visitEvent` for each queued event, oldest first. */
export async function visitQueuedEvents(
  queue: EventQueue,
  visitEvent: (event: QueuedEvent) => Promise<void>
): Promise<void> {
  let page: QueuedEvent[] = [];
  do {
    page = await queue.readEvents(page.at(-1)?.id ?? null, PAGE_SIZE);
    for (const event of page) {
      await visitEvent(event);
    }
  } while (page.length === PAGE_SIZE);
}
