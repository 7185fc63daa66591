import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

interface Site {
  url: string;
  server: Server;
}

/** Serves a folder on a free local port. */
export async function serve(folder: string): Promise<Site> {
  const server = createServer(
    sirv(folder, { single: true, dev: true, ignores: false, dotfiles: true }),
  );
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}

/** Serves the output of `npm run build:web`. */
export const serveWebBuild = (): Promise<Site> => serve('build/web');
