import type { z } from 'zod';
import { compareVersions } from '../../protocol/conflicts';
import type { PushOutcome, WireRecord } from '../../protocol/messages';
import { describeValidationError } from '../../protocol/schemas';

const MAX_ECHOED_ID_LENGTH = 100;

export interface ValidatedRecords<Wire> {
  recordsById: Map<string, Wire>;
  refused: PushOutcome<Wire>['refused'];
}

function getClaimedId(candidate: unknown): string | null {
  const id = (candidate as { id?: unknown } | null)?.id;
  return typeof id === 'string' && id.length <= MAX_ECHOED_ID_LENGTH
    ? id
    : null;
}

/** Separates valid records from invalid ones. Of several versions of one id, the winner is kept. */
export function validateRecords<Wire extends WireRecord>(
  schema: z.ZodType<Wire>,
  candidates: unknown[]
): ValidatedRecords<Wire> {
  const validated: ValidatedRecords<Wire> = {
    recordsById: new Map(),
    refused: [],
  };
  for (const candidate of candidates) {
    const result = schema.safeParse(candidate);
    if (!result.success) {
      validated.refused.push({
        id: getClaimedId(candidate),
        reason: describeValidationError(result.error),
      });
      continue;
    }
    const duplicate = validated.recordsById.get(result.data.id);
    if (!duplicate || compareVersions(result.data, duplicate) > 0) {
      validated.recordsById.set(result.data.id, result.data);
    }
  }
  return validated;
}
