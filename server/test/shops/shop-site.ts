import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

type Page = string | Uint8Array | ((response: ServerResponse, url: URL) => void);

/** A shop's web server on loopback, which notes what it is asked for. */
export async function startShopSite(pages: Record<string, Page> = {}) {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url!);
    const url = new URL(request.url!, 'http://shop');
    const page = pages[url.pathname];
    if (typeof page === 'function') page(response, url);
    else response.writeHead(page === undefined ? 404 : 200).end(page);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    pages,
    requests,
    port,
    host: `127.0.0.1:${port}`,
    url: `http://127.0.0.1:${port}`,
    close: () => void server.close().closeAllConnections(),
  };
}

export type ShopSite = Awaited<ReturnType<typeof startShopSite>>;
