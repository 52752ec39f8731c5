import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

import { type CatalogServerOptions, startCatalogServer } from '@/dev/server/catalog-server';

import { exportPreview, startPreviewServer } from './preview-server';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--disable-background-networking'];

export interface BrowserSession {
  browser: Browser;
  previewUrl: string;
  catalogUrl: string;
}

interface SessionOptions extends Pick<CatalogServerOptions, 'feedDirectory' | 'photoDirectory'> {
  chromiumArguments?: string[];
}

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Builds and serves the browser preview and a catalog, and gives `run` a browser for them. */
export async function runBrowserSession(
  { chromiumArguments = [], ...serverOptions }: SessionOptions,
  run: (session: BrowserSession) => Promise<void>,
): Promise<void> {
  const executablePath = findChromium();
  exportPreview(PREVIEW_DIRECTORY);

  const catalogServer = await startCatalogServer({ ...serverOptions, port: 0, host: '127.0.0.1' });
  const previewServer = await startPreviewServer(PREVIEW_DIRECTORY);
  const browser = await chromium.launch({
    executablePath,
    args: [...CHROMIUM_ARGUMENTS, ...chromiumArguments],
  });
  try {
    const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
    await run({ browser, previewUrl, catalogUrl: catalogServer.url });
  } finally {
    await browser.close();
    previewServer.close();
    await catalogServer.close();
  }
}
