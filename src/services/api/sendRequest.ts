import axios, { isAxiosError } from "axios";
import * as v from "valibot";

import { SECOND_MS } from "@/src/constants/time";
import { ApiError, type ApiSchemas } from "@/src/services/apiService";

import { ERROR_RESPONSE_SCHEMA, RESPONSE_SCHEMAS, type ResponseName } from "./responseSchemas";
import type { paths } from "./schema.generated";

/** A page of records is about 400 kB, and nobody waits for it. */
const RECORDS_TIMEOUT_MS = 60 * SECOND_MS;
const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export interface ApiRequest<Name extends ResponseName> {
  method: "GET" | "POST" | "DELETE";
  path: keyof paths | `/v1/devices/${string}`;
  token?: string;
  query?: Record<string, string | null>;
  body?: object;
  responseName: Name;
}

export type ApiResponse<Name extends ResponseName> = Name extends keyof ApiSchemas
  ? ApiSchemas[Name]
  : void;

/** An axios error holds the request's headers, so it is replaced and the token goes no further. */
function convertError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const body: unknown = response?.data;
  if (!v.is(ERROR_RESPONSE_SCHEMA, body)) return new ApiError("unreachable");
  return new ApiError(body.code, Number(response?.headers["retry-after"]) || undefined);
}

export async function sendRequest<Name extends ResponseName>(
  baseUrl: string,
  { method, path, token, query, body, responseName }: ApiRequest<Name>,
): Promise<ApiResponse<Name>> {
  const response = await axios
    .request<ApiResponse<Name>>({
      method,
      url: baseUrl + path,
      params: query,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: path === "/v1/records" ? RECORDS_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
      // React Native would otherwise store and send cookies, which could identify the device.
      withCredentials: false,
    })
    .catch((error: unknown) => Promise.reject(convertError(error)));

  // A captive portal answers 200 with a page of its own.
  if (!v.safeParse(RESPONSE_SCHEMAS[responseName], response.data).success) {
    throw new ApiError("unreachable");
  }
  return response.data;
}
