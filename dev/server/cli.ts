import { parseArgs } from 'node:util';

import { startCatalogServer } from './catalog-server';
import { CATALOG_SERVER_PORT } from './port';
import { parseSwitches } from './switches';

const MAX_PORT = 65535;

function parsePort(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT) {
    throw new Error(`--port must be an integer from 0 to ${MAX_PORT}, received "${value}"`);
  }
  return Number(value);
}

async function runCatalogServer(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(CATALOG_SERVER_PORT) },
      feed: { type: 'string' },
      photos: { type: 'string' },
      delay: { type: 'string' },
      fail: { type: 'string' },
      bump: { type: 'string' },
    },
  });
  const { port, feed, photos, ...switchValues } = values;
  const server = await startCatalogServer({
    port: parsePort(port),
    feedDirectory: feed,
    photoDirectory: photos,
    switches: parseSwitches(switchValues),
  });
  console.log(`Fake catalog server: ${server.url}/catalog/meta.json`);
}

runCatalogServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
