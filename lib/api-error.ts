import type { ErrorCode } from "@/store/api/generated";

/** `network_unavailable` covers every request that got no answer from the API itself. */
export type ApiErrorCode = ErrorCode | "network_unavailable" | "session_changed";

export type ApiError = {
  code: ApiErrorCode;
  /** The HTTP status; null when the API did not answer. */
  status: number | null;
  retryAfterSeconds?: number;
};

const PERMANENT_REFUSAL_STATUSES = [403, 404, 409, 413, 422];

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === "object" && error !== null && "code" in error && "status" in error
  );
}

export function getErrorCode(error: unknown): ApiErrorCode | null {
  return isApiError(error) ? error.code : null;
}

/** Whether sending the same request again would get the same refusal. */
export function isPermanentRefusal(error: unknown): boolean {
  return isApiError(error) && PERMANENT_REFUSAL_STATUSES.includes(error.status ?? 0);
}

export function isNetworkError(error: unknown): boolean {
  return getErrorCode(error) === "network_unavailable";
}
