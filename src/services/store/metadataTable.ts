import { eq } from 'drizzle-orm';
import { metadata } from './schema';
import type { Database } from './store';

export async function readMetadata(
  { orm }: Database,
  key: string
): Promise<string | null> {
  const [entry] = await orm
    .select()
    .from(metadata)
    .where(eq(metadata.key, key));
  return entry?.value ?? null;
}

export async function writeMetadata(
  { orm }: Database,
  key: string,
  value: string
): Promise<void> {
  await orm
    .insert(metadata)
    .values({ key, value })
    .onConflictDoUpdate({ target: metadata.key, set: { value } });
}
