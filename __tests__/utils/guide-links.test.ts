import { buildPlaceLink, resolveIncomingLink } from '@/utils/guide-links';

const HOST = 'guide.example';

describe('buildPlaceLink', () => {
  test('uses the guide host', () => {
    expect(buildPlaceLink('sidra', HOST)).toBe('https://guide.example/place/sidra');
  });

  test("uses the app's scheme without a guide host", () => {
    expect(buildPlaceLink('sidra', undefined)).toBe('zwara://place/sidra');
  });

  test('percent-encodes the slug', () => {
    expect(buildPlaceLink('بن', HOST)).toBe('https://guide.example/place/%D8%A8%D9%86');
  });
});

describe('resolveIncomingLink', () => {
  test.each([
    'https://guide.example/place/sidra',
    'http://guide.example/place/sidra',
    'HTTPS://Guide.Example/place/sidra',
    'https://guide.example:443/place/sidra',
    'https://guide.example/ar/place/sidra',
    'https://guide.example/en/place/sidra',
    'https://guide.example/place/sidra/',
    'https://guide.example/place/sidra?utm_source=chat&next=/place/bunn',
    'https://guide.example/place/sidra#hours',
    'https://guide.example/place/%73idra',
    'zwara://place/sidra',
    'zwara:///place/sidra',
    'zwara://ar/place/sidra/?from=chat',
  ])('%s opens the place', (url) => {
    expect(resolveIncomingLink(url, HOST)).toBe('/place/sidra');
  });

  test.each(['بن', '%D8%A8%D9%86', '%d8%a8%d9%86'])('the slug %s is encoded once', (slug) => {
    expect(resolveIncomingLink(`zwara://place/${slug}`, HOST)).toBe('/place/%D8%A8%D9%86');
  });

  test('an encoded slash stays inside the slug', () => {
    expect(resolveIncomingLink('zwara://place/..%2Fsettings', HOST)).toBe('/place/..%2Fsettings');
  });

  test('a malformed escape is kept as text', () => {
    expect(resolveIncomingLink('zwara://place/100%', HOST)).toBe('/place/100%25');
  });

  test.each([
    'zwara:///',
    'zwara://settings',
    'zwara:settings',
    'https://guide.example',
    'https://guide.example/about',
    'https://guide.example/place/',
    'https://other.example/place/sidra',
    'https://guide.example.other.example/place/sidra',
    'https://guide.example@other.example/place/sidra',
  ])('%s opens Home', (url) => {
    expect(resolveIncomingLink(url, HOST)).toBe('/');
  });

  test('a website link opens Home without a guide host', () => {
    expect(resolveIncomingLink('https://guide.example/place/sidra', undefined)).toBe('/');
  });

  test.each(['/saved', 'exp://localhost:8081/--/place/sidra'])(
    '%s is left to the router',
    (url) => {
      expect(resolveIncomingLink(url, HOST)).toBe(url);
    },
  );
});
