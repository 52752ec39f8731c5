import type { Catalog } from '@/types/catalog';

import { describeProblem } from './describe-problem';

type ReferenceCheck = (path: string, id: string) => void;

const PLACE_REFERENCES = [
  ['categoryIds', 'categories'],
  ['cuisineIds', 'cuisines'],
  ['amenityIds', 'amenities'],
  ['collectionIds', 'collections'],
] as const;

const LIST_NAMES = [
  'governorates',
  'districts',
  'categories',
  'cuisines',
  'amenities',
  'collections',
  'places',
  'branches',
] as const;

function checkUniqueness(listName: string, field: string, values: string[]): void {
  const indexByValue = new Map<string, number>();
  values.forEach((value, index) => {
    const firstIndex = indexByValue.get(value);
    if (firstIndex !== undefined) {
      const problem = `duplicates ${listName}[${firstIndex}].${field}`;
      throw new Error(describeProblem(`${listName}[${index}].${field}`, value, problem));
    }
    indexByValue.set(value, index);
  });
}

function createReferenceCheck(targetName: string, targetIds: string[]): ReferenceCheck {
  const knownIds = new Set(targetIds);
  return (path, id) => {
    if (!knownIds.has(id)) {
      throw new Error(describeProblem(path, id, `does not match any ${targetName}`));
    }
  };
}

function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

function checkDistricts({ districts, governorates }: Catalog): void {
  const checkGovernorateId = createReferenceCheck('governorates[].id', getIds(governorates));
  districts.forEach((district, index) => {
    checkGovernorateId(`districts[${index}].governorateId`, district.governorateId);
  });
}

function checkBranches({ branches, places, districts }: Catalog): void {
  const malls = places.filter((place) => place.kind === 'mall');
  const checkPlaceId = createReferenceCheck('places[].id', getIds(places));
  const checkDistrictId = createReferenceCheck('districts[].id', getIds(districts));
  const checkMallId = createReferenceCheck('places[].id of kind "mall"', getIds(malls));

  branches.forEach(({ placeId, districtId, mallId }, index) => {
    checkPlaceId(`branches[${index}].placeId`, placeId);
    checkDistrictId(`branches[${index}].districtId`, districtId);
    if (mallId !== undefined) checkMallId(`branches[${index}].mallId`, mallId);
  });
}

function checkPlaces(catalog: Catalog): void {
  for (const [field, listName] of PLACE_REFERENCES) {
    const checkId = createReferenceCheck(`${listName}[].id`, getIds(catalog[listName]));
    catalog.places.forEach((place, placeIndex) => {
      place[field].forEach((id, index) => checkId(`places[${placeIndex}].${field}[${index}]`, id));
    });
  }

  const branchPlaceIds = catalog.branches.map((branch) => branch.placeId);
  const checkHasBranch = createReferenceCheck('branches[].placeId', branchPlaceIds);
  catalog.places.forEach((place, index) => checkHasBranch(`places[${index}].id`, place.id));
}

/** Throws on a duplicate id or slug, a reference with no target, or a place with no branch. */
export function checkReferences(catalog: Catalog): void {
  for (const listName of LIST_NAMES) {
    checkUniqueness(listName, 'id', getIds(catalog[listName]));
  }
  const slugs = catalog.places.map((place) => place.slug);
  checkUniqueness('places', 'slug', slugs);

  checkDistricts(catalog);
  checkBranches(catalog);
  checkPlaces(catalog);
}
