import type { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from '../platform/feature';
import type { ByteRange } from '../platform/files';
import { passHolder } from '../platform/mediaAddress';
import { scopeOf, type Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import type { ClipRow } from '../schema';
import { watchableClip } from './access';
import { readRange } from './range';
import { sampleFiles } from './samples';
import { fileKey, POSTER, VIDEO } from './storage';

const SERVED = [
  { name: VIDEO, type: 'video/mp4', size: 'videoBytes' },
  { name: POSTER, type: 'image/jpeg', size: 'posterBytes' },
] as const;

type MediaRequest = FastifyRequest<{
  Params: { id: string };
  Querystring: { pass?: unknown };
}>;

function open(
  platform: Platform,
  clip: ClipRow,
  name: string,
  range?: ByteRange
): Promise<Readable | null> {
  return clip.sampleName
    ? sampleFiles.read(`${clip.sampleName}/${name}`, range)
    : platform.files.read(fileKey(clip.id, name), range);
}

async function serve(
  platform: Platform,
  file: (typeof SERVED)[number],
  { params, query, headers, method }: MediaRequest,
  reply: FastifyReply
): Promise<FastifyReply> {
  // A browser may keep the bytes, but asks each time whether it may still show them.
  reply.header('cache-control', 'private, no-cache');
  const scope = scopeOf(platform);
  const viewerId = found(passHolder(scope, params.id, String(query.pass)));
  const clip = found(await watchableClip(scope, viewerId, params.id));
  const size = found(clip[file.size]);

  const etag = `"${clip.id}-${size}"`;
  reply.headers({ etag, 'accept-ranges': 'bytes' });
  if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  const current = (headers['if-range'] ?? etag) === etag;
  const asked = readRange(current ? headers.range : undefined, size);
  if (asked === 'outside') {
    return reply.code(416).header('content-range', `bytes */${size}`).send();
  }

  const range = asked === 'whole' ? undefined : asked;
  const body =
    method === 'HEAD'
      ? undefined
      : found(await open(platform, clip, file.name, range));
  if (range) {
    reply.code(206);
    reply.header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  }
  const length = range ? range.end - range.start + 1 : size;
  return reply.type(file.type).header('content-length', length).send(body);
}

export function serveMedia({ app, platform }: Api): void {
  for (const file of SERVED) {
    app.route({
      method: ['GET', 'HEAD'],
      url: `/media/:id/${file.name}`,
      schema: {
        summary: 'A file of a clip, at the signed address that the API gave',
      },
      handler: (request: MediaRequest, reply) =>
        serve(platform, file, request, reply),
    });
  }
}
