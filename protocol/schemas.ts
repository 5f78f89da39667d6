import { z } from 'zod';
import type { PullQuery, WireParty, WireTransaction } from './messages';
import {
  DIRECTIONS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_NOTIFICATION_KEY_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_RECORD_PAISE,
  MAX_REFERENCE_LENGTH,
  MAX_REMEMBERED_NAMES,
  SOURCES,
  UPI_APPS,
} from './records';

/** Makes a field that is added to a message, but not to its schema, a compile error. */
type Shape<Message> = { [Key in keyof Message]-?: z.ZodType<Message[Key]> };

const MAX_DATE_MS = 8.64e15;
const MAX_RAW_HASH_LENGTH = 256;
const MAX_LINKED_IDS = 1000;

const id = z
  .string()
  .regex(
    /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/,
    'Invalid input: expected a lower-case UUID'
  );
const linkedIds = z.array(id).max(MAX_LINKED_IDS);
const deviceId = z
  .string()
  .regex(
    /^[ -~]{1,64}$/,
    'Invalid input: expected 1 to 64 printable ASCII characters'
  );
const time = z.int().min(0).max(MAX_DATE_MS);
const name = z.string().max(MAX_NAME_LENGTH);
const reference = z.string().max(MAX_REFERENCE_LENGTH);
const uncheckedArray = z
  .custom<unknown[]>(Array.isArray, 'Invalid input: expected array')
  .default([]);
const queryInteger = z
  .string()
  .regex(/^\d{1,15}$/, 'Invalid input: expected a non-negative integer')
  .transform(Number);

export const transactionSchema = z.compile(
  z.object({
    id,
    amountPaise: z.int().min(1).max(MAX_RECORD_PAISE),
    direction: z.enum(DIRECTIONS),
    partyName: name,
    partyId: id.nullish(),
    upiApp: z.enum(UPI_APPS),
    upiRef: reference.nullish(),
    occurredAt: time,
    source: z.enum(SOURCES),
    note: z.string().max(MAX_NOTE_LENGTH).nullish(),
    rawHash: z.string().max(MAX_RAW_HASH_LENGTH),
    createdAt: time,
    updatedAt: time,
    deletedAt: time.nullish(),
    deviceId: deviceId.nullish(),
    detectedName: name.nullish(),
    isAutoLinked: z.boolean().optional(),
    appTransactionId: reference.nullish(),
    notificationKey: z.string().max(MAX_NOTIFICATION_KEY_LENGTH).nullish(),
    // The posting app chooses `when`, so it need not be a valid time.
    notificationWhen: z.number().nullish(),
    isKeyReused: z.boolean().optional(),
    offlineSince: time.nullish(),
    sentAt: time.nullish(),
    memberIds: linkedIds.nullish(),
    separatedIds: linkedIds.nullish(),
  } satisfies Shape<WireTransaction>)
);

export const partySchema = z.compile(
  z.object({
    id,
    name: name.min(1),
    phone: z.string().max(MAX_PHONE_LENGTH).nullish(),
    createdAt: time,
    updatedAt: time,
    deletedAt: time.nullish(),
    rememberedNames: z.array(name).max(MAX_REMEMBERED_NAMES).optional(),
    openingBalancePaise: z
      .int()
      .min(-MAX_RECORD_PAISE)
      .max(MAX_RECORD_PAISE)
      .optional(),
  } satisfies Shape<WireParty>)
);

/** Leaves the records unchecked, so that each can be refused alone. */
export const pushEnvelopeSchema = z.object({
  transactions: uncheckedArray,
  parties: uncheckedArray,
  epoch: z.int().optional(),
  since: time.optional(),
});

export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;

export const pullQuerySchema = z.object({
  since: queryInteger.default(0),
  epoch: queryInteger.optional(),
  purgedThrough: queryInteger.optional(),
  limit: queryInteger.pipe(z.number().positive()).optional(),
} satisfies Shape<PullQuery>);

export const loginSchema = z.object({
  contact: z.string(),
  code: z.string().optional(),
  deviceId: deviceId.optional(),
});

/** Names the first invalid field and its rule, never its value. */
export function describeValidationError({ issues }: z.ZodError): string {
  return [issues[0]?.path.join('.'), issues[0]?.message]
    .filter(Boolean)
    .join(': ');
}
