import type { FastifyInstance, FastifyRequest } from 'fastify';
import { parseContact, type Contact } from '../../protocol/contact';
import { loginSchema } from '../../protocol/schemas';
import { ApiError } from '../apiError';
import { enforceSendLimits } from '../auth/sendLimits';
import { startSession } from '../auth/sessions';
import { issueCode, verifyCode } from '../auth/signInCodes';
import type { RouteContext } from './routeContext';

async function sendCode(
  { store, codeSenders, codesPerAddressPerHour, getTime }: RouteContext,
  request: FastifyRequest,
  contact: Contact
): Promise<void> {
  const sender = codeSenders[contact.kind];
  if (!sender) {
    throw new ApiError(
      'unsupported_contact',
      `This server has no sender for ${contact.kind} contacts.`
    );
  }
  if (
    request.headers['x-forwarded-for'] &&
    request.ip === request.socket.remoteAddress
  ) {
    request.log.warn(
      'Ignoring X-Forwarded-For: clients behind a proxy share one limit unless TRUST_PROXY lists it'
    );
  }
  const now = getTime();
  await enforceSendLimits(store, {
    contact: contact.value,
    clientAddress: request.ip,
    codesPerAddressPerHour,
    now,
  });
  const code = await issueCode(store, contact.value, now);
  try {
    await sender.sendCode(contact.value, code);
  } catch (error) {
    request.log.error({ err: error }, 'Code delivery failed');
    throw new ApiError('delivery_failed', 'The code could not be sent.');
  }
}

export function registerLoginRoute(
  app: FastifyInstance,
  context: RouteContext
): void {
  const { store, getTime } = context;
  app.post('/auth/login', async (request, reply) => {
    const body = loginSchema.parse(request.body);
    const contact = parseContact(body.contact);
    if (!contact) {
      throw new ApiError(
        'invalid_contact',
        'contact must be an email address or an Indian mobile number.'
      );
    }
    if (body.code === undefined) {
      await sendCode(context, request, contact);
      return reply.code(202).send({});
    }
    if (body.deviceId === undefined) {
      throw new ApiError('invalid_request', 'deviceId is required with code.');
    }
    await verifyCode(store, contact.value, body.code, getTime());
    return startSession(store, contact.value, body.deviceId, getTime());
  });
}
