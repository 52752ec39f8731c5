import type { IncomingMessage, RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { parseArtworkPath } from '../sample/images';
import { renderArtwork } from './artwork/render-artwork';
import { bumpVersion, FEED_PATHS, type FeedPath, type FeedSource } from './feed-source';
import type { PhotoLibrary } from './photo-library';
import { parseSwitches, type Switches } from './switches';

const PHOTO_PATH_PREFIX = '/photos/';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
};

interface HandlerContext {
  feedSource: FeedSource;
  photoLibrary?: PhotoLibrary;
  /** Mutated by `POST /switches`. */
  switches: Switches;
}

interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

function createJsonReply(body: Buffer | string): Reply {
  const headers = { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' };
  return { status: 200, headers, body };
}

function createErrorReply(status: number, message: string): Reply {
  return { status, headers: { 'Content-Type': 'text/plain; charset=utf-8' }, body: `${message}\n` };
}

async function handleFeed(feedPath: FeedPath, url: URL, context: HandlerContext): Promise<Reply> {
  const { delay, fail, bump } = context.switches;
  // An unreferenced timer does not keep the process alive after the server closes.
  await setTimeout(delay, undefined, { ref: false });
  if (fail) return createErrorReply(500, 'Switch fail is true');
  return createJsonReply(bumpVersion(await context.feedSource(feedPath, url.origin), bump));
}

async function handleSwitches(request: IncomingMessage, switches: Switches): Promise<Reply> {
  if (request.method === 'POST') {
    const values = Object.fromEntries(new URLSearchParams(await text(request)));
    try {
      Object.assign(switches, parseSwitches(values));
    } catch (error) {
      return createErrorReply(400, String(error));
    }
  }
  return createJsonReply(`${JSON.stringify(switches)}\n`);
}

async function loadImage(urlPath: string, context: HandlerContext): Promise<Buffer | undefined> {
  if (urlPath.startsWith(PHOTO_PATH_PREFIX)) {
    return context.photoLibrary?.readPhoto(urlPath.slice(PHOTO_PATH_PREFIX.length));
  }
  const image = parseArtworkPath(urlPath);
  return image && renderArtwork(image);
}

async function routeRequest(request: IncomingMessage, context: HandlerContext): Promise<Reply> {
  if (request.method === 'OPTIONS') return { status: 204 };

  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  if (url.pathname === '/switches') return handleSwitches(request, context.switches);

  const feedPath = FEED_PATHS.find((candidate) => candidate === url.pathname);
  if (feedPath) return handleFeed(feedPath, url, context);

  const body = await loadImage(url.pathname, context);
  if (!body) return createErrorReply(404, `No resource at ${url.pathname}`);
  const headers = { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=3600' };
  return { status: 200, headers, body };
}

export function createRequestHandler(context: HandlerContext): RequestListener {
  return async (request, response) => {
    const { status, headers, body } = await routeRequest(request, context).catch((error: unknown) =>
      createErrorReply(500, `${request.url} failed: ${String(error)}`),
    );
    response.statusCode = status;
    response.setHeaders(new Map(Object.entries({ ...CORS_HEADERS, ...headers })));
    response.end(body);
  };
}
