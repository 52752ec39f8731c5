import type { Catalog, CatalogMeta } from '@/types/catalog';

import { describeProblem } from './describe-problem';
import { metaSchema } from './feed-schema';
import { parseCatalog } from './parse-catalog';
import { parseWithSchema } from './parse-with-schema';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_BODY_BYTES = 50_000_000;

function checkBodySize(byteCount: number): void {
  if (byteCount > MAX_BODY_BYTES) {
    throw new Error(`body of ${byteCount} bytes exceeds the limit of ${MAX_BODY_BYTES} bytes`);
  }
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  // expo/fetch ignores the `cache` option, and sends cookies by default.
  const response = await fetch(url, {
    headers: { 'Cache-Control': 'no-cache' },
    credentials: 'omit',
    signal,
  });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);

  checkBodySize(Number(response.headers.get('Content-Length')));
  const text = await response.text();
  // Content-Length is absent from a chunked response, and too low for a compressed one. Each
  // character took at least one byte.
  checkBodySize(text.length);

  // trim() removes a byte order mark, which expo/fetch keeps.
  return JSON.parse(text.trim());
}

/** The timeout covers the body. Every error's message starts with `fileName`. */
async function fetchFeedFile<Content>(
  catalogUrl: string,
  fileName: string,
  parseContent: (json: unknown) => Content,
): Promise<Content> {
  const url = `${catalogUrl.replace(/\/+$/, '')}/catalog/${fileName}`;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  try {
    return parseContent(await fetchJson(url, controller.signal));
  } catch (error) {
    // Only the signal identifies a timeout: on Android, an aborted body resolves truncated.
    const reason = controller.signal.aborted
      ? `timeout after ${REQUEST_TIMEOUT_MS} ms`
      : (error as Error).message;
    // Stops the download of a body that was rejected by its status or its Content-Length.
    controller.abort();
    throw new Error(`${fileName}: ${reason}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/** `catalogUrl` is the URL under which `/catalog/meta.json` is served. */
export function fetchCatalogMeta(catalogUrl: string): Promise<CatalogMeta> {
  return fetchFeedFile(catalogUrl, 'meta.json', (json) => parseWithSchema(metaSchema, json));
}

/** Rejects a catalog older than `announcedVersion`, the version in meta.json. */
export function fetchCatalog(catalogUrl: string, announcedVersion: number): Promise<Catalog> {
  return fetchFeedFile(catalogUrl, `catalog.json?v=${announcedVersion}`, (json) => {
    const catalog = parseCatalog(json);
    if (catalog.version < announcedVersion) {
      const problem = `is older than version ${announcedVersion} in meta.json`;
      throw new Error(describeProblem('version', catalog.version, problem));
    }
    return catalog;
  });
}
