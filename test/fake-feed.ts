import type { Catalog } from '@/types/catalog';

export const CATALOG_URL = 'https://feed.example';

export interface FakeFeed {
  /** What the feed serves. Replace it to publish a version. */
  catalog: Catalog;
  availability: 'up' | 'down' | 'hanging';
  requestedUrls: string[];
}

/** Replaces the global `fetch`. */
export function installFakeFeed(
  catalog: Catalog,
  availability: FakeFeed['availability'],
): FakeFeed {
  const feed: FakeFeed = { catalog, availability, requestedUrls: [] };

  global.fetch = async (input, init) => {
    const url = String(input);
    feed.requestedUrls.push(url);
    if (feed.availability === 'down') throw new TypeError('Network request failed');
    if (feed.availability === 'hanging') {
      await new Promise((_, reject) => init?.signal?.addEventListener('abort', reject));
    }
    const { version, publishedAt } = feed.catalog;
    const body = url.endsWith('/meta.json') ? { version, publishedAt } : feed.catalog;
    return new Response(JSON.stringify(body));
  };
  return feed;
}
