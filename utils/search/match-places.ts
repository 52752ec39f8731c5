import type { Named } from '@/types/catalog';

import { isLiteralCost, PENALTY } from './costs';
import type { EntryCosts, PlaceEntry } from './types';

export interface PlaceMatch {
  entry: PlaceEntry;
  cost: number;
  /** Set when the match is only through branches, to the districts of those branches. */
  districtIds?: string[];
  /** Set when the match is through a dish. */
  dish?: Named;
}

/** The entries that one query word matches. */
interface Condition {
  nameCosts: EntryCosts;
  attributeCosts: EntryCosts;
  /** An upper bound of the number of places that meet the condition. */
  placeCount: number;
}

/** Returns the places that match every item of `wordMatches`, by name or by an attribute. */
export function matchPlaces(wordMatches: EntryCosts[]): PlaceMatch[] {
  const conditions = wordMatches.map(createCondition).sort((a, b) => a.placeCount - b.placeCount);
  const [narrowestCondition] = conditions;
  if (!narrowestCondition) return [];

  const matches: PlaceMatch[] = [];
  for (const place of findCandidates(narrowestCondition)) {
    const match: PlaceMatch = { entry: place, cost: 0 };
    if (conditions.every((condition) => applyCondition(match, condition))) matches.push(match);
  }
  return matches;
}

function createCondition(nameCosts: EntryCosts): Condition {
  const attributeCosts: EntryCosts = new Map();
  let placeCount = nameCosts.size;
  nameCosts.forEach((cost, entry) => {
    if (entry.places.length === 0) return;
    attributeCosts.set(entry, cost);
    placeCount += entry.places.length;
  });
  return { nameCosts, attributeCosts, placeCount };
}

function findCandidates({ nameCosts, attributeCosts }: Condition): Set<PlaceEntry> {
  const places = new Set<PlaceEntry>();
  for (const entry of nameCosts.keys()) if (entry.type === 'place') places.add(entry);
  for (const entry of attributeCosts.keys()) entry.places.forEach((place) => places.add(place));
  return places;
}

/** Updates `match` with how its place meets `condition`. Returns false if it does not. */
function applyCondition(match: PlaceMatch, { nameCosts, attributeCosts }: Condition): boolean {
  const nameCost = nameCosts.get(match.entry) ?? Infinity;
  if (isLiteralCost(nameCost) || attributeCosts.size === 0) {
    match.cost = Math.max(match.cost, nameCost);
    return nameCost !== Infinity;
  }

  const attributes = match.entry.attributes.filter(({ entry }) => attributeCosts.has(entry));
  const attributeCost = Math.min(...attributes.map(({ entry }) => attributeCosts.get(entry)!));
  const cost = Math.min(nameCost, attributeCost + PENALTY.attribute);
  if (cost === Infinity) return false;
  match.cost = Math.max(match.cost, cost);
  if (cost === nameCost) return true;

  const districtIds = new Set<string>();
  for (const { entry, districtId } of attributes) {
    if (districtId === undefined) {
      if (entry.type === 'dish') match.dish ??= entry.dish;
      return true;
    }
    districtIds.add(districtId);
  }
  // Every word of "sabah al salem" must describe the same branch.
  match.districtIds = (match.districtIds ?? Array.from(districtIds)).filter((districtId) =>
    districtIds.has(districtId),
  );
  return match.districtIds.length > 0;
}
