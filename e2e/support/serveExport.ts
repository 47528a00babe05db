import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import serveDirectory from "serve-handler";

/** Serves `directory` on a free loopback port. */
export async function serveExport(directory: string) {
  const server = createServer((request, response) =>
    serveDirectory(request, response, { public: directory }),
  );
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close().closeAllConnections(),
  };
}
