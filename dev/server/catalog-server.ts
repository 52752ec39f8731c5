import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createDirectorySource, createSampleSource } from './feed-source';
import { loadPhotoLibrary } from './photo-library';
import { CATALOG_SERVER_PORT } from './port';
import { createRequestHandler } from './request-handler';
import { DEFAULT_SWITCHES, type Switches } from './switches';

export interface CatalogServerOptions {
  /** 0 selects any free port. */
  port?: number;
  /** Defaults to every interface, so that a phone on the LAN can connect. */
  host?: string;
  /** A directory with `catalog/meta.json` and `catalog/catalog.json`, in place of the sample. */
  feedDirectory?: string;
  /** A directory of `<subject>-<number>.jpg` files, in place of the sample's artwork. */
  photoDirectory?: string;
  switches?: Partial<Switches>;
}

export interface CatalogServer {
  /** The origin, without a trailing slash. */
  url: string;
  setSwitches(changes: Partial<Switches>): void;
  close(): Promise<void>;
}

export async function startCatalogServer(
  options: CatalogServerOptions = {},
): Promise<CatalogServer> {
  const { port = CATALOG_SERVER_PORT, host, feedDirectory, photoDirectory } = options;
  const switches = { ...DEFAULT_SWITCHES, ...options.switches };
  const photoLibrary = photoDirectory ? await loadPhotoLibrary(photoDirectory) : undefined;
  const feedSource = feedDirectory
    ? createDirectorySource(feedDirectory)
    : createSampleSource(photoLibrary);

  const server = createServer(createRequestHandler({ feedSource, photoLibrary, switches }));
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host ?? 'localhost'}:${(server.address() as AddressInfo).port}`,
    setSwitches(changes) {
      Object.assign(switches, changes);
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
