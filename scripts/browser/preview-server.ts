import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

/** Bundles the browser preview into `outputDirectory`. */
export function exportPreview(outputDirectory: string): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

/** Serves `directory` on a free loopback port. A path that is not a file is a route of the app. */
export async function startPreviewServer(directory: string): Promise<Server> {
  const server = createServer(async (request, response) => {
    const filePath = path.join(directory, new URL(request.url ?? '/', 'http://localhost').pathname);
    const isFile = existsSync(filePath) && statSync(filePath).isFile();
    response.end(await readFile(isFile ? filePath : path.join(directory, 'index.html')));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
