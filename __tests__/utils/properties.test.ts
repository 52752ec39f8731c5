import * as fc from 'fast-check';

import type { Filter } from '@/types/filters';
import { buildCatalogIndex, type CatalogIndex } from '@/utils/catalog-index';
import { createFilterCounter } from '@/utils/filter-counts';
import { filterListings } from '@/utils/filter-listings';
import { getChosenMoment, getLiveMoment, isOpen } from '@/utils/hours';
import { MS_PER_MINUTE } from '@/utils/kuwait-time';
import { getOpenStatus } from '@/utils/open-status';

import { anyAmenityId, anyCatalog, anyFilters, anySchedule, anyTimestamp } from './arbitraries';

const OPTIONS = { seed: 965, numRuns: 500 };

const anyCatalogIndex = anyCatalog.map(buildCatalogIndex);

function getPlaceIds(catalogIndex: CatalogIndex, filters: Filter[], now: number): string[] {
  return filterListings(catalogIndex, filters, now).map(({ place }) => place.id);
}

test('adding an amenity never adds a result', () => {
  fc.assert(
    fc.property(
      anyCatalogIndex,
      anyFilters,
      anyAmenityId,
      anyTimestamp,
      (index, filters, value, now) => {
        const narrowedIds = getPlaceIds(index, [...filters, { key: 'amenity', value }], now);

        expect(getPlaceIds(index, filters, now)).toEqual(expect.arrayContaining(narrowedIds));
      },
    ),
    OPTIONS,
  );
});

test("an amenity's count equals the result of choosing it", () => {
  fc.assert(
    fc.property(
      anyCatalogIndex,
      anyFilters,
      anyAmenityId,
      anyTimestamp,
      (index, filters, value, now) => {
        const count =
          createFilterCounter(index, filters, now).countOptions('amenity').get(value) ?? 0;

        expect(getPlaceIds(index, [...filters, { key: 'amenity', value }], now)).toHaveLength(
          count,
        );
      },
    ),
    OPTIONS,
  );
});

test('the status is open exactly when isOpen is true', () => {
  const anyMomentGetter = fc.constantFrom(getLiveMoment, getChosenMoment);

  fc.assert(
    fc.property(anySchedule, anyTimestamp, anyMomentGetter, (schedule, now, getMoment) => {
      const { type } = getOpenStatus(schedule, getMoment(now));

      expect(!['closed', 'unknown'].includes(type)).toBe(isOpen(schedule, getMoment(now)));
    }),
    OPTIONS,
  );
});

test('isOpen changes at the closing time that the status names', () => {
  fc.assert(
    fc.property(anySchedule, anyTimestamp, (schedule, now) => {
      const status = getOpenStatus(schedule, getLiveMoment(now));
      fc.pre('minutesUntilClose' in status);
      const closingTime = now + status.minutesUntilClose * MS_PER_MINUTE;

      expect(isOpen(schedule, getLiveMoment(closingTime - MS_PER_MINUTE))).toBe(true);
      expect(isOpen(schedule, getLiveMoment(closingTime))).toBe(false);
    }),
    OPTIONS,
  );
});

test('isOpen changes at the opening time that the status names', () => {
  fc.assert(
    fc.property(anySchedule, anyTimestamp, (schedule, now) => {
      const status = getOpenStatus(schedule, getLiveMoment(now));
      fc.pre(status.type === 'closed' && status.nextOpening !== null);
      const openingTime = now + status.nextOpening!.minutesUntilOpen * MS_PER_MINUTE;

      expect(isOpen(schedule, getLiveMoment(openingTime - MS_PER_MINUTE))).toBe(false);
      expect(isOpen(schedule, getLiveMoment(openingTime))).toBe(true);
    }),
    OPTIONS,
  );
});
