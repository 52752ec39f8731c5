import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { OVERLAY_COLORS } from '@/constants/design-tokens';
import { KIND_ICONS } from '@/constants/icons';

const entries = Object.entries(KIND_ICONS).map(([kind, Icon]) => [
  kind,
  renderToStaticMarkup(createElement(Icon, { color: OVERLAY_COLORS.text })),
]);

console.log(JSON.stringify(Object.fromEntries(entries)));
