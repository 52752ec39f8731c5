import type { Catalog, Named, NamedRecord } from '@/types/catalog';

import type { DishEntry, Entry, PlaceEntry, TagEntry, TagType } from './types';

type AliasedRecord = Named & { aliases?: string[] };

/** Returns an entry for every searchable record, with that record's names and aliases. */
export function createEntries(catalog: Catalog): Map<Entry, string[]> {
  const namesByEntry = new Map<Entry, string[]>();

  function registerEntry<Type extends Entry>(entry: Type, record: AliasedRecord): Type {
    namesByEntry.set(entry, [record.nameEn, record.nameAr, ...(record.aliases ?? [])]);
    return entry;
  }

  function createTags(type: TagType, records: NamedRecord[]): Map<string, TagEntry> {
    return new Map(
      records.map((record) => [
        record.id,
        registerEntry<TagEntry>({ type, id: record.id, order: 0, places: [] }, record),
      ]),
    );
  }

  const dishes = new Map<string, DishEntry>();
  function getDishEntry(dish: Named): DishEntry {
    const key = `${dish.nameEn}\n${dish.nameAr}`;
    const entry =
      dishes.get(key) ??
      registerEntry<DishEntry>({ type: 'dish', dish, order: 0, places: [] }, dish);
    dishes.set(key, entry);
    return entry;
  }

  const cuisines = createTags('cuisine', catalog.cuisines);
  const categories = createTags('category', catalog.categories);
  const collections = createTags('collection', catalog.collections);
  const districts = createTags('district', catalog.districts);
  const amenities = createTags('amenity', catalog.amenities);

  const places = new Map<string, PlaceEntry>();
  [...catalog.places]
    .sort((a, b) => a.rank - b.rank)
    .forEach((place, order) => {
      const { id, kind } = place;
      const entry: PlaceEntry = { type: 'place', id, kind, order, places: [], attributes: [] };
      places.set(id, registerEntry(entry, place));
      place.dishes?.forEach((dish) => linkAttribute(entry, getDishEntry(dish)));
      place.cuisineIds.forEach((tagId) => linkAttribute(entry, cuisines.get(tagId)));
      place.categoryIds.forEach((tagId) => linkAttribute(entry, categories.get(tagId)));
      place.collectionIds.forEach((tagId) => linkAttribute(entry, collections.get(tagId)));
      place.amenityIds.forEach((tagId) => linkAttribute(entry, amenities.get(tagId)));
    });

  for (const { placeId, districtId, mallId } of catalog.branches) {
    const place = places.get(placeId);
    linkAttribute(place, districts.get(districtId), districtId);
    if (mallId && mallId !== placeId) linkAttribute(place, places.get(mallId), districtId);
  }

  // A tag comes before the places, most used first. A tag without places comes after them.
  for (const tags of [cuisines, categories, collections, districts, amenities]) {
    for (const tag of tags.values()) {
      tag.order = tag.places.length > 0 ? -tag.places.length : places.size;
    }
  }
  return namesByEntry;
}

function linkAttribute(place?: PlaceEntry, entry?: Entry, districtId?: string): void {
  if (!place || !entry) return;
  place.attributes.push({ entry, districtId });
  entry.places.push(place);
}
