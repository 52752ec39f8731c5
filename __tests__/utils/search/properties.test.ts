import * as fc from 'fast-check';

import { getSuggestions, normalizeText, searchPlaces } from '@/utils/search';
import { buildTypoIndex, findTypoMatches, getTypoCost } from '@/utils/search/typos';

import { buildNameIndex, suggestNames } from './helpers';

const OPTIONS = { seed: 965, numRuns: 1000 };

const NAME_FRAGMENTS = [
  ...'aeRkh3 &-’éابلأةىؤءچیَّـ٣ﻻ\u200f',
  ...['al ', 'ال', 'مطعم', 'cafe', 'rest', 'restaurant'],
];
const nameLikeText = fc.string({ unit: fc.constantFrom(...NAME_FRAGMENTS), maxLength: 9 });
const anyText = fc.oneof(
  nameLikeText,
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) }),
);

test('normalisation is idempotent', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    OPTIONS,
  );
});

test('a place is found by its own name', () => {
  const searchableName = anyText.filter((name) => normalizeText(name) !== '');

  fc.assert(
    fc.property(searchableName, fc.array(nameLikeText, { maxLength: 5 }), (name, otherNames) => {
      expect(suggestNames([...new Set([name, ...otherNames])], name)).toContain(name);
    }),
    OPTIONS,
  );
});

test('no query throws', () => {
  const searchIndex = buildNameIndex(['مطعم البحر', 'Rest House Cafe', 'constructor']);

  fc.assert(
    fc.property(anyText, (query) => {
      expect(() => getSuggestions(searchIndex, query)).not.toThrow();
      expect(() => searchPlaces(searchIndex, query)).not.toThrow();
    }),
    OPTIONS,
  );
});

test.each([
  [{ wholeTerm: 1, prefix: 0 }, 4],
  [{ wholeTerm: 1, prefix: 1 }, 4],
  [{ wholeTerm: 2, prefix: 0 }, 7],
  [{ wholeTerm: 2, prefix: 2 }, 7],
])('the typo index loses no misspelled term within %j', (limits, textLength) => {
  const unit = fc.constantFrom(...'abcd');
  const anyTerms = fc.array(fc.string({ unit, maxLength: 10 }), { minLength: 30 });
  const anyQuery = fc.string({ unit, minLength: textLength, maxLength: textLength + 1 });

  fc.assert(
    fc.property(anyTerms, anyQuery, (terms, query) => {
      const expectedTerms = terms.filter(
        (term) => !term.startsWith(query) && getTypoCost(query, term, limits) !== Infinity,
      );

      const costs = findTypoMatches(buildTypoIndex(terms), query, limits);

      expect(expectedTerms.filter((term) => !costs.has(term))).toEqual([]);
    }),
    OPTIONS,
  );
});
