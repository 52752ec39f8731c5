// Makes a browser lay out as a phone does. Import it first: libraries read I18nManager as they load.
import { I18nManager, StyleSheet } from 'react-native';

import type { DirectionService } from '@/services/direction';

const STORAGE_KEY = 'zwara.preview.direction';

export const direction = localStorage.getItem(STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr';
const isRTL = direction === 'rtl';

/** A phone swaps `textAlign: 'left'`, which react-native-web compiles to one shared CSS rule. */
function swapTextAlignment(): void {
  StyleSheet.create({ text: { textAlign: 'left' } });
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  for (const rule of rules) {
    if (rule instanceof CSSStyleRule && rule.style.textAlign === 'left') {
      rule.style.textAlign = 'right';
    }
  }
}

/** A phone measures horizontal scrolling from the left. A browser measures from the start. */
function measureScrollFromLeft(): void {
  const getRange = (element: Element): number => element.scrollWidth - element.clientWidth;

  Object.defineProperty(HTMLDivElement.prototype, 'scrollLeft', {
    get(this: Element) {
      return Reflect.get(Element.prototype, 'scrollLeft', this) + getRange(this);
    },
    set(this: Element, left: number) {
      Reflect.set(Element.prototype, 'scrollLeft', left - getRange(this), this);
    },
  });
  Object.defineProperty(HTMLDivElement.prototype, 'scroll', {
    value(this: Element, options: ScrollToOptions) {
      const left = (options.left ?? 0) - getRange(this);
      Reflect.apply(Element.prototype.scroll, this, [{ ...options, left }]);
    },
  });
}

document.documentElement.dir = direction;
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
if (isRTL) {
  swapTextAlignment();
  measureScrollFromLeft();
}

export const previewDirectionService: DirectionService = {
  setRightToLeft: (isRightToLeft) =>
    localStorage.setItem(STORAGE_KEY, isRightToLeft ? 'rtl' : 'ltr'),
  reload: async () => window.location.reload(),
};
