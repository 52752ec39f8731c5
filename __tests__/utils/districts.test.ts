import { buildBranch, buildCatalog, SALMIYA } from '@/test/builders';
import type { Branch, District } from '@/types/catalog';
import { filterAreasByName, findCurrentDistrict, locateDistricts } from '@/utils/districts';

describe('a centroid', () => {
  function getCentroid(fields: Partial<District>, branches: Branch[] = []) {
    const district = {
      id: 'new',
      governorateId: 'capital',
      nameEn: 'New',
      nameAr: '',
      aliases: [],
    };
    const [location] = locateDistricts(
      buildCatalog({ districts: [{ ...district, ...fields }], branches }),
    );
    return location.centroid;
  }

  const branches = [
    buildBranch({ id: 'south', placeId: 'sidra', districtId: 'new', lat: 29, lng: 47 }),
    buildBranch({ id: 'north', placeId: 'sidra', districtId: 'new', lat: 30, lng: 48 }),
  ];

  test('comes from the feed first', () => {
    expect(getCentroid({ nameEn: 'Sharq', lat: 29.1, lng: 48.1 })).toEqual({
      lat: 29.1,
      lng: 48.1,
    });
  });

  test.each([{ nameEn: 'Al-Sharq' }, { nameAr: 'شرق' }, { aliases: ['Sharq'] }])(
    'comes from the bundled table next, matched by %j',
    (fields) => {
      expect(getCentroid(fields, branches)).toEqual({ lat: 29.382, lng: 47.986 });
    },
  );

  test("is the mean of the district's branches last", () => {
    expect(getCentroid({}, branches)).toEqual({ lat: 29.5, lng: 47.5 });
  });

  test('is absent without any source', () => {
    expect(getCentroid({})).toBeUndefined();
  });
});

describe('findCurrentDistrict', () => {
  const locations = locateDistricts(buildCatalog());

  test.each([[['Jabriya']], [['Al-Jabriya']], [['الجابريه']], [['Block 4', 'Jabriya', 'Sharq']]])(
    'prefers the first known name in %j to the nearest centroid',
    (names) => {
      expect(findCurrentDistrict(locations, SALMIYA, names)?.id).toBe('jabriya');
    },
  );

  test('matches an alias', () => {
    const [sharq] = buildCatalog().districts;
    const catalog = buildCatalog({ districts: [{ ...sharq, aliases: ['Kuwait City'] }] });

    expect(findCurrentDistrict(locateDistricts(catalog), SALMIYA, ['Kuwait City'])?.id).toBe(
      'sharq',
    );
  });

  test('ignores a district abroad that has the same name', () => {
    const jeddah = { lat: 21.56, lng: 39.16 };

    expect(findCurrentDistrict(locations, jeddah, ['Jabriya'])).toBeUndefined();
  });

  test('takes the nearest of two centroids within 5 km', () => {
    expect(findCurrentDistrict(locations, { lat: 29.33, lng: 48.06 }, [])?.id).toBe('salmiya');
  });

  test.each([
    ['4.9 km', 29.037, 'fahaheel'],
    ['5.1 km', 29.035, undefined],
  ])('at %s from the nearest centroid (latitude %d), returns %s', (_title, lat, expectedId) => {
    expect(findCurrentDistrict(locations, { lat, lng: 48.128 }, [])?.id).toBe(expectedId);
  });
});

test.each([
  ['SALM', ['salmiya']],
  ['al salmiya', ['salmiya']],
  ['سالميه', ['salmiya']],
  ['iya', ['salmiya', 'jabriya']],
  ['zzz', []],
])('filterAreasByName finds, for "%s", %j', (text, expectedIds) => {
  const districts = filterAreasByName(buildCatalog().districts, text);

  expect(districts.map(({ id }) => id)).toEqual(expectedIds);
});
