import { createInstance } from 'i18next';
import type { Page } from 'playwright-core';

import ar from '@/locales/ar.json';
import en from '@/locales/en.json';
import type { Language } from '@/types/language';
import { getPlainName } from '@/utils/localized-text';

import type { BrowserSession } from '../browser/session';
import { waitUntilIdle } from '../browser/wait-until-idle';
import { buildStorageScript } from './browser-storage';
import type { Scene, SceneContext, Subjects } from './scene';

const THURSDAY_EVENING = '2027-01-14T21:10:00+03:00';
const TIMEOUT_MS = 60_000;
const SMALL_PHONE = { height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { height: 844, insets: { top: 47, bottom: 34 } };
const MAX_SMALL_PHONE_WIDTH = 360;

const i18n = createInstance();
void i18n.init({ resources: { en: { translation: en }, ar: { translation: ar } } });

export interface Shot {
  scene: Scene;
  path: string;
  language: Language;
  scheme: 'light' | 'dark';
  width: number;
  outputPath: string;
}

export interface Environment extends BrowserSession {
  subjects: Subjects;
}

/** Runs in the page. Images outside the viewport load lazily, so they may never complete. */
function areVisibleImagesLoaded(): boolean {
  return Array.from(document.images).every((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    const isVisible = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isVisible;
  });
}

async function waitUntilSettled(page: Page): Promise<void> {
  await waitUntilIdle(page);
  await page.waitForFunction(areVisibleImagesLoaded);
  await waitUntilIdle(page);
}

function createSceneContext(page: Page, language: Language, subjects: Subjects): SceneContext {
  return {
    ...subjects,
    page,
    language,
    t: i18n.getFixedT(language),
    getName: (record) => getPlainName(record, language),
    async press(name, role = 'button') {
      const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
      await page.getByRole(role, { name: pattern }).first().click();
      await waitUntilSettled(page);
    },
    async scrollDown(distance) {
      await page.mouse.move(24, 400);
      await page.mouse.wheel(0, distance);
    },
  };
}

/** Returns the console errors that the scene should not have caused. */
export async function captureShot(shot: Shot, environment: Environment): Promise<string[]> {
  const { scene, language, width } = shot;
  const { browser, previewUrl, catalogUrl, subjects } = environment;
  const { height, insets } = width < MAX_SMALL_PHONE_WIDTH ? SMALL_PHONE : LARGE_PHONE;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: shot.scheme,
    timezoneId: 'Asia/Kuwait',
  });
  page.setDefaultTimeout(TIMEOUT_MS);

  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isExpected = scene.cache === 'unusable' || message.location().url.includes('/catalog/');
    if (message.type() === 'error' && !(scene.feed && isExpected)) errors.push(message.text());
  });

  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.setSystemTime(scene.time ?? THURSDAY_EVENING);
    await page.addInitScript(buildStorageScript(scene, subjects, language, catalogUrl));
    if (scene.feed) {
      await page.route('**/catalog/*', (route) => scene.feed !== 'hanging' && route.abort());
    }

    await page.goto(previewUrl + shot.path);
    await page
      .getByRole(scene.feed === 'hanging' ? 'progressbar' : 'button')
      .first()
      .waitFor();
    await waitUntilSettled(page);
    if (scene.act) {
      await scene.act(createSceneContext(page, language, subjects));
      await waitUntilSettled(page);
    }
    await page.screenshot({ path: shot.outputPath });
  } catch (error) {
    errors.push(String(error));
  } finally {
    await page.close();
  }
  return errors;
}
