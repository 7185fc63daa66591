import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves the output of `npm run build:web` on a free local port. */
export async function serveWebBuild(): Promise<{ url: string; server: Server }> {
  const server = createServer(
    sirv('build/web', { single: true, dev: true, ignores: false, dotfiles: true }),
  );
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
