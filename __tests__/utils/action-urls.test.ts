import {
  buildAppleMapsUrl,
  buildCallUrl,
  buildGeoUrl,
  buildWebMapUrl,
  buildWhatsAppUrl,
} from '@/utils/action-urls';

const DESTINATION = { lat: 29.333, lng: 48.076 };

describe.each([
  ['Salt & Pepper (Marina)', 'Salt%20%26%20Pepper%20%28Marina%29'],
  ['بن (شرق)', '%D8%A8%D9%86%20%28%D8%B4%D8%B1%D9%82%29'],
  ['#1 Grill? 100%+', '%231%20Grill%3F%20100%25%2B'],
])('the label "%s"', (label, encodedLabel) => {
  test('is encoded in an Apple Maps URL', () => {
    expect(buildAppleMapsUrl(DESTINATION, label)).toBe(
      `https://maps.apple.com/?ll=29.333,48.076&q=${encodedLabel}`,
    );
  });

  test('is encoded in a geo URL', () => {
    expect(buildGeoUrl(DESTINATION, label)).toBe(`geo:0,0?q=29.333,48.076(${encodedLabel})`);
  });
});

test('a web map URL holds the coordinates', () => {
  expect(buildWebMapUrl(DESTINATION)).toBe(
    'https://www.google.com/maps/search/?api=1&query=29.333,48.076',
  );
});

test('a call URL keeps the plus', () => {
  expect(buildCallUrl('+96522223333')).toBe('tel:+96522223333');
});

test('a WhatsApp URL omits the plus', () => {
  expect(buildWhatsAppUrl('+96599998888')).toBe('https://wa.me/96599998888');
});
