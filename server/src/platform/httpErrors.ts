import { ERROR_STATUS } from '@lvm/core';
import type { FastifyError, FastifyReply } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Platform } from './platform';
import { explain, notFound, Refusal } from './refusal';

/** Turns Fastify's own complaints about a request into a coded refusal. */
function asRefusal(error: FastifyError | Refusal): unknown {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    // An id that cannot exist is answered like one that does not.
    if (error.validationContext === 'params') return notFound();
    const problems = error.validation.map(({ instancePath, message }) =>
      [instancePath.slice(1), message].filter(Boolean).join(': ')
    );
    return new Refusal('INVALID_INPUT', problems.slice(0, 5).join('; '));
  }
  const ours = (error.statusCode ?? 500) >= 500;
  return ours ? error : new Refusal('INVALID_INPUT', error.message);
}

export function sendError(
  { log, clock }: Platform,
  reply: FastifyReply,
  error: FastifyError | Refusal
): FastifyReply {
  const body = explain(asRefusal(error), log);
  if (body.code === 'RATE_LIMITED' && body.retryAt) {
    const waitMs = Date.parse(body.retryAt) - clock.now().getTime();
    reply.header('retry-after', Math.ceil(waitMs / 1000));
  }
  return reply
    .status(ERROR_STATUS[body.code])
    .type('application/json')
    .send(body);
}
