import * as fc from 'fast-check';

import { buildBranch, buildCatalog, buildPlace, parseKuwaitTime } from '@/test/builders';
import type { Catalog, Schedule } from '@/types/catalog';
import type { Filter, FilterKey } from '@/types/filters';
import { createTimeFilter, OPEN_NOW_FILTER } from '@/utils/filter-list';

const HALF_HOUR_MS = 30 * 60_000;
const FIRST_TIMESTAMP = parseKuwaitTime('2027-01-07T00:00').getTime();
const AMENITY_IDS = ['laptop', 'prayer', 'valet'];
const CUISINE_IDS = ['kuwaiti', 'sushi', 'italian'];
const DISTRICT_IDS = ['sharq', 'salmiya', 'jabriya', 'fahaheel'];

// Times are few, so that an opening, a closing and the evaluated time often coincide.
const clockTime = fc.constantFrom('00:00', '02:00', '07:30', '12:00', '18:00', '23:30');
const hours = fc.array(fc.record({ day: fc.nat(6), open: clockTime, close: clockTime }), {
  maxLength: 10,
});
const specialHours = fc.record({
  nameEn: fc.constant('Eid'),
  nameAr: fc.constant('العيد'),
  from: fc.constantFrom('2027-01-08', '2027-01-10'),
  to: fc.constantFrom('2027-01-10', '2027-01-12'),
  hours,
});

export const anySchedule: fc.Arbitrary<Schedule> = fc.record(
  { hours, specialHours: fc.array(specialHours, { maxLength: 2 }) },
  { requiredKeys: ['hours'] },
);

/** A half hour in the week from 2027-01-07. */
export const anyTimestamp = fc.nat(7 * 48).map((index) => FIRST_TIMESTAMP + index * HALF_HOUR_MS);

export const anyAmenityId = fc.constantFrom(...AMENITY_IDS);

const placeFields = fc.record({
  amenityIds: fc.subarray(AMENITY_IDS),
  cuisineIds: fc.subarray(CUISINE_IDS),
  priceLevel: fc.integer({ min: 1, max: 4 }),
  branches: fc.array(fc.tuple(fc.constantFrom(...DISTRICT_IDS), anySchedule), {
    minLength: 1,
    maxLength: 3,
  }),
});

export const anyCatalog: fc.Arbitrary<Catalog> = fc
  .array(placeFields, { minLength: 4, maxLength: 12 })
  .map((records) =>
    buildCatalog({
      places: records.map(({ amenityIds, cuisineIds, priceLevel }, index) =>
        buildPlace({ id: `place-${index}`, amenityIds, cuisineIds, priceLevel }),
      ),
      branches: records.flatMap(({ branches }, placeIndex) =>
        branches.map(([districtId, schedule], branchIndex) =>
          buildBranch({
            id: `branch-${placeIndex}-${branchIndex}`,
            placeId: `place-${placeIndex}`,
            districtId,
            ...schedule,
          }),
        ),
      ),
    }),
  );

function createFilterArbitrary(key: FilterKey, values: string[]): fc.Arbitrary<Filter> {
  return fc.constantFrom(...values).map((value) => ({ key, value }));
}

/** At most one of them is a time. */
export const anyFilters: fc.Arbitrary<Filter[]> = fc.uniqueArray(
  fc.oneof(
    createFilterArbitrary('amenity', AMENITY_IDS),
    createFilterArbitrary('cuisine', CUISINE_IDS),
    createFilterArbitrary('price', ['1', '2', '3', '4']),
    createFilterArbitrary('district', DISTRICT_IDS),
    createFilterArbitrary('governorate', ['capital', 'hawalli']),
    fc.constant(OPEN_NOW_FILTER),
    anyTimestamp.map(createTimeFilter),
  ),
  { maxLength: 3, selector: ({ key, value }) => (key === 'time' ? key : `${key}:${value}`) },
);
