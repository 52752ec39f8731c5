import type { Branch, Catalog, District, Place } from '@/types/catalog';

import { describeProblem } from './describe-problem';
import { removeDuplicates } from './value-schemas';

// Spaces, dashes, and the invisible direction marks around a number copied from Arabic text.
const PHONE_SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const E164_PATTERN = /^\+[1-9]\d{6,14}$/;
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]+([/?#].*)?$/i;

function logDroppedValue(path: string, value: string, problem: string): void {
  console.warn(`Catalog value dropped: ${describeProblem(path, value, problem)}`);
}

function normalizePhone(path: string, phone: string | undefined): string | undefined {
  if (phone === undefined) return undefined;
  const compactPhone = phone.replace(PHONE_SEPARATOR_PATTERN, '');
  if (E164_PATTERN.test(compactPhone)) return compactPhone;
  logDroppedValue(path, phone, 'is not an E.164 phone number');
  return undefined;
}

function normalizeUrl(path: string, url: string | undefined): string | undefined {
  if (url === undefined) return undefined;
  // Android matches a URL's scheme case-sensitively.
  if (HTTP_URL_PATTERN.test(url)) return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  logDroppedValue(path, url, 'is not an http(s) URL');
  return undefined;
}

function omitUndefinedFields<Fields extends object>(record: Fields): Fields {
  const entries = Object.entries(record).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Fields;
}

function normalizeDistrict({ lat, lng, ...district }: District): District {
  return lat === undefined || lng === undefined ? district : { ...district, lat, lng };
}

function normalizePlace(place: Place, index: number): Place {
  const path = `places[${index}]`;
  return omitUndefinedFields({
    ...place,
    categoryIds: removeDuplicates(place.categoryIds),
    cuisineIds: removeDuplicates(place.cuisineIds),
    amenityIds: removeDuplicates(place.amenityIds),
    collectionIds: removeDuplicates(place.collectionIds),
    photos: place.photos.flatMap(
      (url, photoIndex) => normalizeUrl(`${path}.photos[${photoIndex}]`, url) ?? [],
    ),
    bookingUrl: normalizeUrl(`${path}.bookingUrl`, place.bookingUrl),
    menuUrl: normalizeUrl(`${path}.menuUrl`, place.menuUrl),
  });
}

function normalizeBranch(branch: Branch, index: number): Branch {
  return omitUndefinedFields({
    ...branch,
    phone: normalizePhone(`branches[${index}].phone`, branch.phone),
    whatsapp: normalizePhone(`branches[${index}].whatsapp`, branch.whatsapp),
  });
}

/** Drops and logs unusable phone numbers and URLs, and removes repeated ids and unset fields. */
export function normalizeCatalog(catalog: Catalog): Catalog {
  return {
    ...catalog,
    districts: catalog.districts.map(normalizeDistrict),
    categories: catalog.categories.map(omitUndefinedFields),
    cuisines: catalog.cuisines.map(omitUndefinedFields),
    amenities: catalog.amenities.map(omitUndefinedFields),
    collections: catalog.collections.map(omitUndefinedFields),
    places: catalog.places.map(normalizePlace),
    branches: catalog.branches.map(normalizeBranch),
  };
}
