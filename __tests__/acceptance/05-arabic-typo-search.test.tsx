import { screen } from '@testing-library/react-native';

import { buildCatalog, buildPlace } from '@/test/builders';
import { openTab, press, typeQuery } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({ id: 'Al Amir', nameAr: 'الأمير' }),
    buildPlace({ id: 'Al Bahar', nameAr: 'مطعم البحر' }),
  ],
});

async function searchInArabic(query: string) {
  await renderApp({ catalog, systemLanguage: 'ar' });
  await openTab('البحث');
  await typeQuery(query);
}

test.each(['مطعم الامير', 'مطعم الإمير', 'مطعم الآمير'])('%s suggests الأمير', async (query) => {
  await searchInArabic(query);

  expect(screen.getByRole('button', { name: 'الأمير' })).toBeOnTheScreen();
});

test('a place that shares only the word مطعم is not suggested', async () => {
  await searchInArabic('مطعم الامير');

  expect(screen.queryByText('مطعم البحر')).not.toBeOnTheScreen();
});

test('the suggestion opens the place', async () => {
  await searchInArabic('مطعم الامير');

  await press('الأمير');

  expect(screen.getByRole('heading', { name: 'الأمير' })).toBeOnTheScreen();
});
