import { buildBranch, buildPlace } from '@/test/builders';
import type { Branch, Place } from '@/types/catalog';
import { getActionBranches, getAvailableActions, getBookingAction } from '@/utils/place-actions';

const BOOKING_URL = 'https://tables.example/sidra';

const plainBranch = buildBranch({ id: 'plain', placeId: 'sidra' });
const phoneBranch = buildBranch({ id: 'phone', placeId: 'sidra', phone: '+96522223333' });
const chatBranch = buildBranch({ id: 'chat', placeId: 'sidra', whatsapp: '+96599998888' });
const allBranches = [plainBranch, phoneBranch, chatBranch];

function buildListing(fields: Partial<Place>, branches: Branch[]) {
  return { place: buildPlace({ id: 'sidra', ...fields }), branches };
}

test.each([
  ['directions', ['plain', 'phone', 'chat']],
  ['call', ['phone']],
  ['callToBook', ['phone']],
  ['whatsapp', ['chat']],
] as const)('%s can go to the branches %j', (action, expectedIds) => {
  expect(getActionBranches(allBranches, action).map(({ id }) => id)).toEqual(expectedIds);
});

describe('getBookingAction', () => {
  test('prefers the link to the phone', () => {
    const listing = buildListing({ bookable: true, bookingUrl: BOOKING_URL }, [phoneBranch]);

    expect(getBookingAction(listing)).toBe('book');
  });

  test('is a call when there is no link and any branch has a phone', () => {
    expect(getBookingAction(buildListing({ bookable: true }, allBranches))).toBe('callToBook');
  });

  test('is absent with neither link nor phone', () => {
    expect(getBookingAction(buildListing({ bookable: true }, [chatBranch]))).toBeUndefined();
  });

  test('is absent for a place that is not bookable, even with a link', () => {
    const listing = buildListing({ bookable: false, bookingUrl: BOOKING_URL }, [phoneBranch]);

    expect(getBookingAction(listing)).toBeUndefined();
  });
});

describe('getAvailableActions', () => {
  test('a place with no contact data has only directions', () => {
    expect(getAvailableActions(buildListing({}, [plainBranch]))).toEqual(['directions']);
  });

  test('a place with all the data has every action, in order', () => {
    const fields = { menuUrl: 'https://sidra.example', bookable: true, bookingUrl: BOOKING_URL };

    expect(getAvailableActions(buildListing(fields, allBranches))).toEqual([
      'directions',
      'menu',
      'call',
      'whatsapp',
      'book',
    ]);
  });
});
