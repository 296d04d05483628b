import { create, type AxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The base query classifies every status itself.
    validateStatus: null,
    // FastAPI expects `key=a&key=b` for a list.
    paramsSerializer: { indexes: null },
  });
}
