import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Catalog, Named, Place } from '@/types/catalog';
import type { Language } from '@/types/language';

/** Records that scenes show, picked from whichever catalog is served. */
export interface Subjects {
  catalog: Catalog;
  topPlaces: Place[];
  topPlace: Place;
  largestChain: Place;
}

export interface SceneContext extends Subjects {
  page: Page;
  t: TFunction;
  language: Language;
  getName: (record: Named) => string;
  /** Clicks the first control whose accessible name starts with `name`. */
  press: (name: string, role?: 'button' | 'radio' | 'checkbox' | 'switch') => Promise<void>;
  scrollDown: (distance: number) => Promise<void>;
}

export interface Scene {
  name: string;
  /** Undefined skips the scene, for a catalog that lacks its subject. */
  path: string | ((subjects: Subjects) => string | undefined);
  /** Settings of the preview's stand-ins. `location` defaults to `granted`. */
  settings?: { location?: string; map?: 'none' };
  cache?: 'valid' | 'unusable';
  feed?: 'hanging' | 'failing';
  /** AsyncStorage's content at launch. */
  storage?: Record<string, string>;
  hasHistory?: boolean;
  /** An ISO timestamp. */
  time?: string;
  act?: (context: SceneContext) => Promise<unknown>;
}
