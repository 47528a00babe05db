import type { ApiService } from "@/src/services/apiService";

import { createFakeServer, type FakeServer } from "./fakeServer";

type Endpoints = FakeServer["endpoints"];

export interface FakeRequest {
  name: keyof Endpoints | "receiveLiveEvents";
  parameters: unknown[];
}

/** Stands between the device and the server. It can delay, fail or drop `send()` or its result. */
export type Interceptor = (request: FakeRequest, send: () => unknown) => unknown;

/** One device's connection to `server`. Devices that share a server can sync with each other. */
export function createFakeApi(server = createFakeServer()) {
  const requests: FakeRequest[] = [];
  let interceptor: Interceptor | null = null;

  async function sendRequest<Result>(request: FakeRequest, send: () => Result) {
    requests.push(request);
    return (await (interceptor ? interceptor(request, send) : send())) as Awaited<Result>;
  }

  function connect<Name extends keyof Endpoints>(name: Name) {
    return (...parameters: Parameters<Endpoints[Name]>) =>
      sendRequest<ReturnType<Endpoints[Name]>>({ name, parameters }, () =>
        Reflect.apply(server.endpoints[name], undefined, parameters),
      );
  }

  const service: ApiService = {
    isConfigured: true,
    registerDevice: connect("registerDevice"),
    listDevices: connect("listDevices"),
    unlinkDevice: connect("unlinkDevice"),
    createLinkCode: connect("createLinkCode"),
    redeemLinkCode: connect("redeemLinkCode"),
    pushRecords: connect("pushRecords"),
    pullRecords: connect("pullRecords"),
    deleteCloudCopy: connect("deleteCloudCopy"),
    reportStatistics: connect("reportStatistics"),
    async receiveLiveEvents(token, listener, signal) {
      if (signal.aborted) return;
      await sendRequest({ name: "receiveLiveEvents", parameters: [token] }, () =>
        server.openSocket(token, listener, signal),
      );
    },
  };

  return {
    ...service,
    server,
    requests,
    setInterceptor: (newInterceptor: Interceptor | null) => void (interceptor = newInterceptor),
  };
}
