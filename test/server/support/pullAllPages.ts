import type { PullQuery, PullReply } from '../../../protocol/messages';

/** Pulls until `hasMore` is false, echoing only `nextSince`. */
export async function pullAllPages(
  client: { pullPage(query: PullQuery): Promise<PullReply> },
  since = 0
): Promise<PullReply[]> {
  const page = await client.pullPage({ since });
  return page.hasMore
    ? [page, ...(await pullAllPages(client, page.nextSince))]
    : [page];
}
