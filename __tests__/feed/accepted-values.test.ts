import { parseCatalog } from '@/services/catalog/parse-catalog';
import { buildBranch, buildCatalog, buildPlace, FRIDAY, SATURDAY, SUNDAY } from '@/test/builders';
import type { Branch, Place } from '@/types/catalog';

import {
  buildFeed,
  buildFeedWithBranch,
  buildFeedWithDistrict,
  buildFeedWithPlace,
} from './feed-builders';

function parsePlace(fields: Record<string, unknown>): Place {
  return parseCatalog(buildFeedWithPlace(fields)).places[0]!;
}

function parseBranch(fields: Record<string, unknown>): Branch {
  return parseCatalog(buildFeedWithBranch(fields)).branches[0]!;
}

describe('the feed', () => {
  test('a feed with only the required fields loads unchanged', () => {
    expect(parseCatalog(buildCatalog())).toStrictEqual(buildCatalog());
  });

  test('every optional field is kept', () => {
    const feed = buildCatalog({
      categories: [{ id: 'casual', nameEn: 'Casual', nameAr: '', icon: 'x', filterSet: ['time'] }],
      cuisines: [{ id: 'sushi', nameEn: 'Sushi', nameAr: 'سوشي', aliases: ['Maki'] }],
      places: [
        buildPlace({ id: 'marina', kind: 'mall' }),
        buildPlace({
          id: 'sidra',
          bookingUrl: 'https://example.com/book',
          menuUrl: 'http://example.com/menu.pdf?page=2',
          aliases: ['Sedra'],
          dishes: [{ nameEn: 'Machboos', nameAr: 'مجبوس' }],
        }),
      ],
      branches: [
        buildBranch({
          placeId: 'sidra',
          mallId: 'marina',
          phone: '+96522223333',
          whatsapp: '+96555556666',
          addressEn: 'Gate 2',
          addressAr: 'بوابة 2',
          specialHours: [
            { from: '2027-03-09', to: '2027-03-09', nameEn: 'Eid', nameAr: 'العيد', hours: [] },
          ],
        }),
      ],
    });

    expect(parseCatalog(feed)).toStrictEqual(feed);
  });

  test('records keep their order', () => {
    const places = [buildPlace({ id: 'b', rank: 2 }), buildPlace({ id: 'a', rank: 1 })];

    const catalog = parseCatalog(buildCatalog({ places }));

    expect(catalog.places.map((place) => place.id)).toEqual(['b', 'a']);
  });

  test('parsing the output again changes nothing', () => {
    const place = { ...buildPlace({ id: 'sidra' }), kind: 'truck', nameAr: null, menuUrl: '' };
    const hours = [{ day: FRIDAY, open: '24:00', close: '2:00' }];
    const branch = buildBranch({ placeId: 'sidra', phone: '+965 2222 3333', hours });
    const catalog = parseCatalog(buildFeed({ places: [place], branches: [branch] }));

    expect(parseCatalog(catalog)).toStrictEqual(catalog);
  });

  test('an unknown filter key is ignored', () => {
    const categories = [{ id: 'casual', nameEn: 'Casual', filterSet: ['mood', 'price'] }];

    expect(parseCatalog(buildFeed({ categories })).categories[0]?.filterSet).toEqual(['price']);
  });

  test('a district keeps its centroid', () => {
    const catalog = parseCatalog(buildFeedWithDistrict({ lat: 29.33, lng: 48.07 }));

    expect(catalog.districts[0]).toMatchObject({ lat: 29.33, lng: 48.07 });
  });

  test('a centroid with one coordinate is omitted', () => {
    const catalog = parseCatalog(buildFeedWithDistrict({ lat: 29.33, lng: null }));

    expect(catalog.districts[0]).not.toHaveProperty('lat');
  });
});

describe('a place', () => {
  test('an unknown field is ignored', () => {
    expect(parsePlace({ instagram: '@sidra' })).not.toHaveProperty('instagram');
  });

  test('an unknown kind is "other"', () => {
    expect(parsePlace({ kind: 'food-truck' }).kind).toBe('other');
  });

  test('an unknown audience is ignored', () => {
    expect(parsePlace({ audiences: ['tourists', 'family'] }).audiences).toEqual(['family']);
  });

  test.each([null, '', ' '])('%j for an optional value omits the field', (value) => {
    const place = parsePlace({ menuUrl: value, bookingUrl: value, aliases: value, dishes: value });

    expect(place).toStrictEqual(buildPlace({ id: 'sidra' }));
  });

  test.each([undefined, null, ''])('Arabic text that is %j is empty', (value) => {
    expect(parsePlace({ nameAr: value, descAr: value })).toMatchObject({ nameAr: '', descAr: '' });
  });

  test('text is trimmed', () => {
    expect(parsePlace({ nameEn: ' Sidra\r\n' }).nameEn).toBe('Sidra');
  });

  test('half of a truncated emoji is removed, and a whole one is kept', () => {
    expect(parsePlace({ nameEn: 'Sidra 🌳\ud83c' }).nameEn).toBe('Sidra 🌳');
  });

  test.each([
    ['categoryIds', 'cafes'],
    ['cuisineIds', 'sushi'],
    ['amenityIds', 'valet'],
    ['collectionIds', 'date-night'],
    ['audiences', 'solo'],
  ])('a value repeated in %s appears once', (field, id) => {
    expect(parsePlace({ [field]: [id, id] })).toHaveProperty(field, [id]);
  });

  test('the scheme of a URL is lowercased', () => {
    expect(parsePlace({ menuUrl: 'Https://example.com/A' }).menuUrl).toBe('https://example.com/A');
  });

  test.each([
    ['2026-12-01', '2026-12-01'],
    ['2026-12-01T20:59:59Z', '2026-12-01'],
    ['2026-12-01T21:00:00.000Z', '2026-12-02'],
    ['2026-12-01T00:30:00+04:00', '2026-11-30'],
    ['2026-12-01T23:30:00', '2026-12-01'],
    ['2026-12-01 21:00:00Z', '2026-12-02'],
    ['2026-12-01T21:00:00+0000', '2026-12-02'],
  ])('verifiedAt %s is the Kuwait date %s', (verifiedAt, expectedDate) => {
    expect(parsePlace({ verifiedAt }).verifiedAt).toBe(expectedDate);
  });
});

describe('a branch', () => {
  test('a one-digit hour is padded', () => {
    const { hours } = parseBranch({ hours: [{ day: FRIDAY, open: '9:00', close: '1:30' }] });

    expect(hours).toEqual([{ day: FRIDAY, open: '09:00', close: '01:30' }]);
  });

  test('a close of 24:00 is midnight', () => {
    const { hours } = parseBranch({ hours: [{ day: FRIDAY, open: '18:00', close: '24:00' }] });

    expect(hours).toEqual([{ day: FRIDAY, open: '18:00', close: '00:00' }]);
  });

  test('an open of 24:00 is the start of the next day', () => {
    const { hours } = parseBranch({ hours: [{ day: SATURDAY, open: '24:00', close: '03:00' }] });

    expect(hours).toEqual([{ day: SUNDAY, open: '00:00', close: '03:00' }]);
  });

  test.each(['+965 2222 3333', '+965-2222-3333', '\u202a+965\u00a02222\u20113333\u202c'])(
    'the separators in the phone number %j are removed',
    (phone) => {
      expect(parseBranch({ phone }).phone).toBe('+96522223333');
    },
  );

  test.each([
    ['Failaka', 29.44, 48.33],
    ['Warbah', 30.0, 48.07],
    ['Qaruh', 28.817, 48.776],
    ['Nuwaiseeb', 28.55, 48.4],
    ['Salmi', 29.1, 46.67],
    ['Abdali', 30.08, 47.71],
  ])('%s is in Kuwait', (_name, lat, lng) => {
    expect(parseBranch({ lat, lng })).toMatchObject({ lat, lng });
  });
});
