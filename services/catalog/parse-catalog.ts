import { z } from 'zod';

import type { Catalog } from '@/types/catalog';

import { checkReferences } from './check-references';
import { feedSchema } from './feed-schema';
import { normalizeCatalog } from './normalize-catalog';
import { parseWithSchema } from './parse-with-schema';

// Compiled on first use, because most launches download nothing.
let compiledFeedSchema: typeof feedSchema | undefined;

/**
 * Validates and normalizes the content of catalog.json, by the rules in docs/feed.md.
 * Throws an error that names the path and the value of the first problem.
 */
export function parseCatalog(feed: unknown): Catalog {
  compiledFeedSchema ??= z.compile(feedSchema);
  const catalog = parseWithSchema(compiledFeedSchema, feed);
  checkReferences(catalog);
  return normalizeCatalog(catalog);
}
