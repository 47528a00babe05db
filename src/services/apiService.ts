import type { components } from "./api/schema.generated";

export type ApiSchemas = components["schemas"];

/** `unreachable` stands for no response, and for a response that is not the server's. */
export type ApiErrorCode = ApiSchemas["ErrorCode"] | "unreachable";

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, retryAfterSeconds?: number) {
    super(`The request failed with code ${code}`);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export type LiveEvent = Exclude<ApiSchemas["LiveServerMessage"]["type"], "heartbeat">;

/** The server's API, as docs/server.md describes it. A failed request rejects with an `ApiError`. */
export interface ApiService {
  /** `false` in a build without a server address. */
  isConfigured: boolean;
  registerDevice(body: ApiSchemas["RegistrationRequest"]): Promise<ApiSchemas["Credentials"]>;
  listDevices(token: string): Promise<ApiSchemas["DeviceList"]>;
  unlinkDevice(token: string, deviceId: string): Promise<void>;
  createLinkCode(token: string): Promise<ApiSchemas["IssuedLinkCode"]>;
  redeemLinkCode(body: ApiSchemas["RedemptionRequest"]): Promise<ApiSchemas["Redemption"]>;
  pushRecords(token: string, body: ApiSchemas["PushRequest"]): Promise<ApiSchemas["PushResult"]>;
  pullRecords(token: string, cursor: string | null): Promise<ApiSchemas["PullPage"]>;
  deleteCloudCopy(token: string): Promise<void>;
  reportStatistics(body: ApiSchemas["StatisticsReport"]): Promise<void>;
  /** Opens the WebSocket, and resolves once it has closed, timed out or `signal` has aborted it. */
  receiveLiveEvents(
    token: string,
    listener: (event: LiveEvent) => void,
    signal: AbortSignal,
  ): Promise<void>;
}
