import { compareVersions, isDeleted } from '../../protocol/conflicts';
import type { WireRecord } from '../../protocol/messages';
import { serializeRecord } from '../../protocol/wire';
import { MINUTE_MS } from '../durations';
import type { RecordKind, RecordWrite, StoredRecord } from '../store';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_REMEMBERED_CLAMPS = 16;

interface Resolution<Wire> {
  write?: RecordWrite;
  /** The version that the server holds afterwards, when it is not the pushed one. */
  supersededBy?: Wire;
}

function createWrite(
  kind: RecordKind,
  record: WireRecord,
  stored: StoredRecord | undefined,
  clampedFrom = stored?.clampedFrom ?? null
): RecordWrite {
  return {
    version: {
      kind,
      id: record.id,
      json: serializeRecord(record),
      isDeleted: isDeleted(record),
      clampedFrom,
    },
    expectedStamp: stored?.stamp ?? 0,
  };
}

/** Decides between a pushed version and the stored one. */
export function resolveVersion<Wire extends WireRecord>(
  kind: RecordKind,
  pushed: Wire,
  stored: StoredRecord | undefined,
  now: number
): Resolution<Wire> {
  const current = stored && (JSON.parse(stored.json) as Wire);
  if (current) {
    const order = compareVersions(pushed, current);
    if (order === 0) {
      return {};
    }
    // A retry of a clamped version would otherwise beat every edit made since its first attempt.
    if (order < 0 || stored.clampedFrom?.includes(pushed.updatedAt)) {
      return { supersededBy: current };
    }
  }
  const clampedTime = Math.max(now, (current?.updatedAt ?? 0) + 1);
  if (pushed.updatedAt <= Math.max(now + MAX_CLOCK_SKEW_MS, clampedTime)) {
    return { write: createWrite(kind, pushed, stored) };
  }
  const clamped = { ...pushed, updatedAt: clampedTime };
  const clampedFrom = [...(stored?.clampedFrom ?? []), pushed.updatedAt].slice(
    -MAX_REMEMBERED_CLAMPS
  );
  return {
    write: createWrite(kind, clamped, stored, clampedFrom),
    supersededBy: clamped,
  };
}
