import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { createApiService } from "@/src/services/common/apiService";

let server: Server;

async function connectToServer(listener: RequestListener) {
  server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createApiService(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it("sends the token in a header, and no cursor at first", async () => {
  const requests: unknown[] = [];
  const api = await connectToServer(({ url, headers }, response) => {
    requests.push([url, headers.authorization]);
    const records = { cat: null, patterns: [], sessions: [], feelings: [], letters: [] };
    response.end(JSON.stringify({ cursor: "0.0", hasMore: false, records }));
  });

  await api.pullRecords("secret", null);

  expect(requests).toEqual([["/v1/records", "Bearer secret"]]);
});

it("rejects with the server's error code and Retry-After", async () => {
  const api = await connectToServer((_request, response) =>
    response.writeHead(429, { "Retry-After": "90" }).end('{"code":"tooManyAttempts","message":""}'),
  );

  await expect(api.registerDevice({ kind: "phone" })).rejects.toMatchObject({
    code: "tooManyAttempts",
    retryAfterSeconds: 90,
  });
});

it.each([200, 410, 502])("treats a proxy's page with status %d as unreachable", async (status) => {
  const api = await connectToServer((_request, response) =>
    response.writeHead(status).end("<html>"),
  );

  await expect(api.deleteCloudCopy("secret")).rejects.toMatchObject({ code: "unreachable" });
});

it("treats a dropped connection as unreachable", async () => {
  const api = await connectToServer((request) => request.destroy());

  await expect(api.listDevices("secret")).rejects.toMatchObject({ code: "unreachable" });
});
