import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startCatalogServer } from './server/catalog-server';
import { parseLaunchArguments } from './server/launch-arguments';

/** Runs Expo on the `dev` project until it exits, and returns its exit code. */
async function runExpo(expoArguments: string[]): Promise<number> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, ...expoArguments],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  // In a terminal, Expo reads Ctrl-C as a key and exits. Otherwise the signal arrives here.
  process.on('SIGINT', () => expo.kill('SIGINT'));
  process.on('SIGTERM', () => expo.kill('SIGTERM'));

  await once(expo, 'exit');
  return expo.exitCode ?? 1;
}

async function startDevelopment(): Promise<void> {
  const { serverOptions, expoArguments } = parseLaunchArguments(process.argv.slice(2));
  const server = await startCatalogServer(serverOptions);
  console.log(`Fake catalog server: ${server.url}/catalog/meta.json`);
  try {
    process.exitCode = await runExpo(expoArguments);
  } finally {
    await server.close();
  }
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
