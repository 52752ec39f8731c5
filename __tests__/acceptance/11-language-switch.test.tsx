import { screen, within } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { buildBranch, buildCatalog, buildDailyHours, buildPlace } from '@/test/builders';
import { getPlaceLabels, press } from '@/test/interactions';
import { renderApp } from '@/test/render-app';

const catalog = buildCatalog({
  places: [
    buildPlace({
      id: 'Sidra',
      nameAr: 'سدرة',
      descEn: 'Home cooking.',
      descAr: 'طبخ بيت.',
      cuisineIds: ['kuwaiti'],
      amenityIds: ['prayer'],
      collectionIds: ['date-night'],
    }),
  ],
  branches: [buildBranch({ placeId: 'Sidra', hours: buildDailyHours('12:00', '23:00') })],
});

async function chooseArabic() {
  const app = await renderApp({ catalog });
  await press('Settings');
  await press('العربية', 'radio');
  return app;
}

async function reloadInArabic() {
  const app = await chooseArabic();
  await app.relaunch();
}

function getLatinTexts() {
  return screen.queryAllByText(/[A-Za-z]/).map((text) => text.props.children);
}

test('choosing Arabic reloads the app right to left, which mirrors the tabs', async () => {
  const app = await chooseArabic();
  expect(app.direction.reload).toHaveBeenCalledTimes(1);

  await app.relaunch();

  expect(I18nManager.isRTL).toBe(true);
  expect(app.direction.reload).toHaveBeenCalledTimes(1);
});

test('the tabs are in Arabic, with Home at the start', async () => {
  await reloadInArabic();

  const labels = screen.getAllByRole('tab').map((tab) => within(tab).getByText(/./).props.children);
  expect(labels).toEqual(['الرئيسية', 'البحث', 'الخريطة', 'الحجز', 'المحفوظات']);
});

test('a card is in Arabic, with the digits 0–9', async () => {
  await reloadInArabic();

  expect(getPlaceLabels()).toEqual(['سدرة · كويتي · السالمية · متوسط · مفتوح حتى 11 م']);
});

test('Home has no English text', async () => {
  await reloadInArabic();

  expect(screen.getByRole('heading', { name: 'سهرة لاثنين' })).toBeOnTheScreen();
  expect(getLatinTexts()).toEqual([]);
});

test('Results has no English text', async () => {
  await reloadInArabic();

  await press('مطاعم كاجوال');

  expect(screen.getByRole('heading', { name: 'مطاعم كاجوال' })).toBeOnTheScreen();
  expect(getLatinTexts()).toEqual([]);
});

test('Place detail has no English text', async () => {
  await reloadInArabic();

  await press(/^سدرة ·/);

  expect(screen.getByText('طبخ بيت.')).toBeOnTheScreen();
  expect(getLatinTexts()).toEqual([]);
});
