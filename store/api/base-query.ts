import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import type { AxiosResponse } from "axios";

import type { ApiError } from "@/lib/api-error";
import type { Services } from "@/services";
import { sessionEnded } from "@/store/session-actions";

export type ApiRequest = {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  /** Overrides the client's 15 s. */
  timeoutMs?: number;
};

type Result = { data: unknown } | { error: ApiError };

const NETWORK_ERROR: ApiError = { code: "network_unavailable", status: null };

/** A reply that is not the API's JSON, such as a captive portal's page, counts as no reply. */
function parseResponse({ status, data, headers }: AxiosResponse): Result {
  if (status === 204) {
    return { data: null };
  }
  if (typeof data !== "object") {
    return { error: NETWORK_ERROR };
  }
  if (status < 300) {
    return { data };
  }
  if (typeof data?.code !== "string") {
    return { error: NETWORK_ERROR };
  }
  const retryAfterSeconds = Number(headers["retry-after"]) || undefined;
  return { error: { code: data.code, status, retryAfterSeconds } };
}

export const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, body, params, timeoutMs },
  { dispatch, extra, getState, signal },
) => {
  const getToken = () =>
    (getState() as { session: { token: string | null } }).session.token;
  const token = getToken();
  const result = await (extra as Services).httpClient
    .request({
      url,
      method,
      params,
      signal,
      data: body,
      timeout: timeoutMs,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    })
    .then(parseResponse, (): Result => ({ error: NETWORK_ERROR }));

  // A late reply to one account must never reach the state of the next.
  if (getToken() !== token) {
    return { error: { code: "session_changed", status: null } };
  }
  if (token && "error" in result && result.error.code === "unauthenticated") {
    dispatch(sessionEnded({ reason: "expired" }));
  }
  return result;
};
