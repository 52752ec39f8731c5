import { buildBranch, buildCatalog, buildPlace } from '@/test/builders';

// Unlike the catalog builders, these take values of any type, as a feed may hold them.
type Fields = Record<string, unknown>;

export function buildFeed(fields: Fields): unknown {
  return { ...buildCatalog(), ...fields };
}

export function buildFeedWithPlace(fields: Fields): unknown {
  return buildFeed({ places: [{ ...buildPlace({ id: 'sidra' }), ...fields }] });
}

export function buildFeedWithBranch(fields: Fields): unknown {
  return buildFeed({ branches: [{ ...buildBranch({ placeId: 'sidra' }), ...fields }] });
}

export function buildFeedWithDistrict(fields: Fields): unknown {
  const district = { id: 'salmiya', governorateId: 'hawalli', nameEn: 'Salmiya', aliases: [] };
  return buildFeed({ districts: [{ ...district, ...fields }] });
}
