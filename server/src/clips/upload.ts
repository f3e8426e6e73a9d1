import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { SwaggerTransform } from '@fastify/swagger';
import { CLIP, DAY_MS, MINUTE_MS, tierOf, type Clip } from '@lvm/core';
import { clipRoutes } from '@lvm/core/wire';
import type { FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api, Call } from '../platform/feature';
import type { Rate } from '../platform/limiter';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { hasAcceptedTerms } from '../profiles/me';
import { toClip } from '../profiles/ownClip';
import { inWorkshop, Unreadable, type Engine, type Workshop } from './ffmpeg';
import { beginIntake, finishIntake } from './intake';
import { probe } from './probe';
import { enqueueClip } from './queue';
import { keptLength, recipeFor } from './recipe';
import { insertClip } from './status';
import { SOURCE } from './storage';

type Upload = Call<typeof clipRoutes.upload>;

const BYTES = 'application/octet-stream';

const RATES: Rate[] = [
  { name: 'uploads', calls: 30, perMs: 10 * MINUTE_MS },
  { name: 'uploads-daily', calls: 300, perMs: DAY_MS },
];

function tooLarge(): Refusal {
  const message = `A clip may be at most ${CLIP.maxBytes / 2 ** 20} MB.`;
  return new Refusal('CLIP_TOO_LARGE', message);
}

function invalid(): Refusal {
  return new Refusal(
    'CLIP_INVALID',
    'That is not a playable MP4, MOV or WebM video.'
  );
}

function brokenOff(): Refusal {
  return new Refusal('INVALID_INPUT', 'The upload broke off.');
}

async function* withinLimit(body: Readable): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    // Left open on a refusal, so that the client can still read the answer.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length;
      if (bytes > CLIP.maxBytes) break;
      yield chunk;
    }
  } catch {
    throw brokenOff();
  }
  body.resume();
  if (bytes > CLIP.maxBytes) throw tooLarge();
}

async function takeIn(
  call: Upload,
  body: Readable,
  workshop: Workshop
): Promise<Clip> {
  const { platform, member } = call;
  const { kind } = call.query;
  await pipeline(withinLimit(body), createWriteStream(workshop.path(SOURCE)));
  const recording = await probe(workshop, SOURCE).catch((error: unknown) => {
    throw error instanceof Unreadable ? invalid() : error;
  });
  const recipe = recipeFor(recording, kind);
  const { clipMaxSec } = tierOf(member.plusUntil, call.now);
  const maxSec = kind === 'knock' ? CLIP.knockMaxSec : clipMaxSec;
  const durationSec = keptLength(recording.durationSec, maxSec);

  const id = await beginIntake(platform, workshop.path(SOURCE));
  return transact(platform, [member.id], async tx => {
    tx.actor(member.id);
    // A member who discards a recording while it is measured is told that it was not sent.
    if (!call.request.socket.writable) throw brokenOff();
    await finishIntake(tx, id);
    const values = { id, durationSec, recipe };
    const clip = await insertClip(tx, member.id, kind, values);
    await enqueueClip(tx, clip);
    return toClip(tx, clip);
  });
}

/** For /openapi.json alone: a body schema on the route would have the stream checked against it. */
const describeBody: SwaggerTransform = route => {
  const { url, schema } = jsonSchemaTransform(route);
  const body = { type: 'string', format: 'binary' };
  return { url, schema: { ...schema, body, consumes: ['video/*', BYTES] } };
};

export function serveUpload(
  { app, route, platform }: Api,
  engine: Engine
): void {
  const isUpload = (request: FastifyRequest): boolean =>
    request.routeOptions.url === clipRoutes.upload.path;

  // The bytes decide, not their label: a browser's `codecs=vp8,opus` does not even parse.
  app.addHook('onRequest', async request => {
    if (isUpload(request)) request.raw.headers['content-type'] = BYTES;
  });
  // The body goes to the route unread, so that it can be refused before it has arrived.
  app.addContentTypeParser(BYTES, (request, body, done) =>
    isUpload(request)
      ? done(null, body)
      : done(new Refusal('INVALID_INPUT', 'Send JSON.'))
  );

  app.addHook('onRoute', options => {
    if (options.url !== clipRoutes.upload.path) return;
    options.config = { ...options.config, swaggerTransform: describeBody };
  });

  route(clipRoutes.upload, async call => {
    const { body, headers } = call.request;
    if (!hasAcceptedTerms(call.member)) {
      throw new Refusal(
        'TERMS_REQUIRED',
        'Accept the terms before you upload.'
      );
    }
    if (Number(headers['content-length']) > CLIP.maxBytes) throw tooLarge();
    if (!(body instanceof Readable)) throw invalid();
    for (const rate of RATES) await platform.limit(rate, call.member.id);
    return inWorkshop(engine, workshop => takeIn(call, body, workshop));
  });
}
