import type { WireRecord } from './messages';
import { serializeRecord } from './wire';

export function isDeleted(record: WireRecord): boolean {
  return typeof record.deletedAt === 'number';
}

function compareContent(left: WireRecord, right: WireRecord): number {
  const leftJson = serializeRecord(left);
  const rightJson = serializeRecord(right);
  if (leftJson === rightJson) {
    return 0;
  }
  return leftJson > rightJson ? 1 : -1;
}

/**
 * Orders two versions of one record: positive when `left` wins, 0 when they are identical.
 * The later `updatedAt` wins, then a deletion, then the greater canonical JSON.
 */
export function compareVersions<Wire extends WireRecord>(
  left: Wire,
  right: Wire
): number {
  return (
    left.updatedAt - right.updatedAt ||
    Number(isDeleted(left)) - Number(isDeleted(right)) ||
    compareContent(left, right)
  );
}
