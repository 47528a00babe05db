import { receiveLiveEvents } from "@/src/services/api/receiveLiveEvents";
import type { ResponseName } from "@/src/services/api/responseSchemas";
import type { ApiRequest, ApiResponse } from "@/src/services/api/sendRequest";
import { ApiError, type ApiService } from "@/src/services/apiService";

/** `url` is the server's address. Without one, each request fails and nothing is sent. */
export function createApiService(url: string | undefined): ApiService {
  const baseUrl = url?.replace(/\/+$/, "");

  async function send<Name extends ResponseName>(
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>> {
    if (!baseUrl) throw new ApiError("unreachable");
    // axios is loaded on first use, which on the desktop is itself a request that can fail.
    const { sendRequest } = await import("@/src/services/api/sendRequest").catch(() =>
      Promise.reject(new ApiError("unreachable")),
    );
    return sendRequest(baseUrl, request);
  }

  return {
    isConfigured: Boolean(baseUrl),
    registerDevice: (body) =>
      send({ method: "POST", path: "/v1/devices", body, responseName: "Credentials" }),
    listDevices: (token) =>
      send({ method: "GET", path: "/v1/devices", token, responseName: "DeviceList" }),
    unlinkDevice: (token, deviceId) =>
      send({ method: "DELETE", path: `/v1/devices/${deviceId}`, token, responseName: "NoContent" }),
    createLinkCode: (token) =>
      send({ method: "POST", path: "/v1/link-codes", token, responseName: "IssuedLinkCode" }),
    redeemLinkCode: (body) =>
      send({ method: "POST", path: "/v1/link-codes/redeem", body, responseName: "Redemption" }),
    pushRecords: (token, body) =>
      send({ method: "POST", path: "/v1/records", token, body, responseName: "PushResult" }),
    pullRecords: (token, cursor) =>
      send({
        method: "GET",
        path: "/v1/records",
        token,
        query: { cursor },
        responseName: "PullPage",
      }),
    deleteCloudCopy: (token) =>
      send({ method: "DELETE", path: "/v1/cloud-copy", token, responseName: "NoContent" }),
    reportStatistics: (body) =>
      send({ method: "POST", path: "/v1/statistics", body, responseName: "NoContent" }),
    async receiveLiveEvents(token, listener, signal) {
      if (baseUrl && !signal.aborted) await receiveLiveEvents(baseUrl, token, listener, signal);
    },
  };
}
