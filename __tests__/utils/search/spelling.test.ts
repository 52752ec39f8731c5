import { suggestNames } from './helpers';

describe('normalisation', () => {
  const names = [
    ...['مطعم البحر', 'الديرة', 'أرز وسمك', 'سُـكَّر', 'لؤلؤة', 'طائر', 'كيك', 'چاي كرك', 'ديڤز'],
    ...['مول 360', 'ستاربكس', 'دجاج كنتاكي', 'كوستا', 'Pizza Express', "Mo's Diner"],
    ...["P.F. Chang's", 'Salt & Pepper', 'Crème Vert', 'Starbucks', '寿司'],
  ];

  test.each([
    ['بحر', 'مطعم البحر'],
    ['ارز', 'أرز وسمك'],
    ['سكر', 'سُـكَّر'],
    ['لولو', 'لؤلؤة'],
    ['طاي', 'طائر'],
    ['کیک', 'كيك'],
    ['جاي', 'چاي كرك'],
    ['ديفز', 'ديڤز'],
    ['٣٦٠', 'مول 360'],
    ['\u202bﺳﺘﺎﺭﺑﻜﺲ\u200f\u202c', 'ستاربكس'],
    ['pizzaexpress', 'Pizza Express'],
    ['ستار بكس', 'ستاربكس'],
    ['mos', "Mo's Diner"],
    ['mo’', "Mo's Diner"],
    ['pfc', "P.F. Chang's"],
    ['salt and pepper', 'Salt & Pepper'],
    ['salt pepper', 'Salt & Pepper'],
    ['creme', 'Crème Vert'],
    ['مطعم كنتاكي', 'دجاج كنتاكي'],
    ['كوستا كافيه', 'كوستا'],
    ['مطعم إرز وسمك', 'أرز وسمك'],
    ['starbuks', 'Starbucks'],
    ['寿', '寿司'],
  ])('%s suggests %s first', (query, expectedName) => {
    expect(suggestNames(names, query)[0]).toBe(expectedName);
  });

  test.each(['البحر', 'مطعم البحر'])('%s does not match another name by its article', (query) => {
    expect(suggestNames(['الديرة', 'مطعم الديرة'], query)).toEqual([]);
  });

  test.each(['', '  ', '...', '&', '’', 'ـــ', '\u064e\u0651', '\u200f', '🍕'])(
    '%j has no letters and matches nothing',
    (query) => {
      expect(suggestNames(names, query)).toEqual([]);
    },
  );

  test.each(['zzzz', 'qwerty', 'asdfghjkl', 'ضصثقفغ', 'cafe xqzv', 'مطعم ظظظظ'])(
    'the nonsense %s matches nothing',
    (query) => {
      expect(suggestNames(names, query)).toEqual([]);
    },
  );
});

describe('typo allowance', () => {
  test.each([
    ['one typo at 4 characters', 'mixt', 'Mint'],
    ['one typo at 6 characters', 'saxura', 'Sakura'],
    ['two typos at 7 characters', 'saxfrxn', 'Saffron'],
    ['a transposition as one typo', 'mnit', 'Mint'],
    ['a typo in the first letter', 'xint', 'Mint'],
    ['a typo in a prefix', 'stsrb', 'Starbucks'],
    ['typos in each word', 'saxfrxn gaxden', 'Saffron Garden'],
    ['a typo in short words, counted together', 'dxp n dip', 'Dip n Dip'],
    ['a typo in a stem, counted with its article', 'البحز', 'البحر'],
  ])('allows %s', (_description, query, name) => {
    expect(suggestNames([name], query)).toEqual([name]);
  });

  test.each([
    ['one typo at 3 characters', 'kxc', 'KFC'],
    ['two typos at 4 characters', 'mxxt', 'Mint'],
    ['two typos at 6 characters', 'sxkuxa', 'Sakura'],
    ['three typos at 7 characters', 'sxfxrxn', 'Saffron'],
  ])('rejects %s', (_description, query, name) => {
    expect(suggestNames([name], query)).toEqual([]);
  });
});

describe('variant spellings beyond the typo allowance', () => {
  test.each([
    ['ج and ق', 'قنقر', 'جنجر'],
    ['ج and غ', 'غنغر', 'جنجر'],
    ['چ and تش', 'چباتي', 'تشباتي'],
    ['dropped long vowels', 'شورمه', 'شاورما'],
    ['ph and f', 'phool', 'Fool'],
    ['ee and i', 'meeni', 'Mini'],
    ['ou and u', 'soug', 'Suq'],
    ['doubled letters', 'tikkah', 'Tika'],
    ['romanised vowels', 'morgab', 'Mirqab'],
    ['Arabizi digits', '5ubz', 'Khubz'],
  ])('matches %s', (_description, query, name) => {
    expect(suggestNames([name], query)).toEqual([name]);
  });

  test('a word of the catalog is not taken for a variant of a short word', () => {
    expect(suggestNames(['Coco Bar', 'Cheese Cake'], 'cake')).toEqual(['Cheese Cake']);
  });
});

describe('articles and generic words', () => {
  test.each([
    ['السدرة', 'سدرة'],
    ['al sidra', 'Sidra'],
    ['sidra', 'Al-Sidra'],
    ['bait', 'Albait'],
    ['ash shami', 'Al Shami'],
    ['مطعمالسدرة', 'سدرة'],
    ['costacafe', 'Costa'],
    ['resturant sidra', 'Sidra'],
    ['cafe', 'Sidra Cafe'],
    ['rest', 'Rest House'],
  ])('%s suggests %s', (query, name) => {
    expect(suggestNames([name], query)).toEqual([name]);
  });
});

describe('a name in only one script', () => {
  test.each([
    ['فايف قايز', 'Five Guys'],
    ['تكساس', 'Texas Roadhouse'],
    ['dandoosh', 'دندوش'],
  ])('%s transliterates %s', (query, name) => {
    expect(suggestNames([name], query)).toEqual([name]);
  });
});
