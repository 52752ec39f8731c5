import { parseArgs } from 'node:util';

import type { CatalogServerOptions } from './catalog-server';

interface LaunchArguments {
  serverOptions: CatalogServerOptions;
  expoArguments: string[];
}

const OPTION_KEYS = new Map<string, 'feedDirectory' | 'photoDirectory'>([
  ['feed', 'feedDirectory'],
  ['photos', 'photoDirectory'],
]);

/** Takes `--feed` and `--photos` for the server, and leaves every other argument to Expo. */
export function parseLaunchArguments(args: string[]): LaunchArguments {
  const { tokens } = parseArgs({
    args,
    options: { feed: { type: 'string' }, photos: { type: 'string' } },
    strict: false,
    tokens: true,
  });
  const serverOptions: CatalogServerOptions = {};
  const consumedIndexes = new Set<number>();

  for (const token of tokens) {
    if (token.kind !== 'option') continue;
    const optionKey = OPTION_KEYS.get(token.name);
    if (!optionKey) continue;
    if (!token.value) throw new Error(`${token.rawName} requires a directory`);

    serverOptions[optionKey] = token.value;
    consumedIndexes.add(token.index);
    if (!token.inlineValue) consumedIndexes.add(token.index + 1);
  }
  return { serverOptions, expoArguments: args.filter((_, index) => !consumedIndexes.has(index)) };
}
