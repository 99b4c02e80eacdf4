import { getContentMediaEndpoint } from '@muster/core/media/endpoints';
import type { Database } from '@muster/db/client';
import type { HonoRequest } from 'hono';
import { ApiError } from '../lib/errors';
import type { Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { parseByteRange } from './byte-range';
import { findMedia, readMediaRange } from './media-store';

async function serveMedia(db: Database, name: string, request: HonoRequest): Promise<Response> {
  const media = await findMedia(db, name);
  if (!media) throw new ApiError('not_found', 'That file does not exist.');
  const { contentType, byteLength } = media;

  const entityTag = `"${name}"`;
  const cacheHeaders = { ETag: entityTag, 'Cache-Control': 'public, max-age=31536000, immutable' };
  if (request.header('If-None-Match')?.includes(entityTag)) {
    return new Response(null, { status: 304, headers: cacheHeaders });
  }

  // `If-Range` needs no check: the bytes at a URL never change.
  const range = parseByteRange(request.header('Range'), byteLength);
  if (range === 'unsatisfiable') {
    throw new ApiError('range_not_satisfiable', 'That range is outside the file.', {
      'Content-Range': `bytes */${byteLength}`,
    });
  }

  const { start, end } = range ?? { start: 0, end: byteLength - 1 };
  return new Response(ReadableStream.from(readMediaRange(db, name, { start, end })), {
    status: range ? 206 : 200,
    headers: {
      ...cacheHeaders,
      'Accept-Ranges': 'bytes',
      'Content-Type': contentType,
      'Content-Length': String(end - start + 1),
      ...(range && { 'Content-Range': `bytes ${start}-${end}/${byteLength}` }),
    },
  });
}

export function createMediaModule({ db }: Dependencies): ServerModule {
  return {
    routes: [
      defineRoute(getContentMediaEndpoint, ({ params, context }) =>
        serveMedia(db, params.name, context.req),
      ),
    ],
  };
}
