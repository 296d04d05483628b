import { createHttpClient } from "@/lib/http-client";

export const API_URL = "https://api.dayleaf.test";

export class MockResponse {
  constructor(
    readonly status: number,
    readonly data: unknown = "",
    readonly headers = {},
  ) {}
}

export function buildErrorResponse(status: number, code: string, headers = {}) {
  return new MockResponse(status, { code, message: code }, headers);
}

/** Answers the app's real HTTP client. A route with no handler acts as a dropped connection. */
export class MockApi {
  isReachable = true;
  readonly requests: { route: string; body: unknown; params: unknown; token?: string }[] =
    [];
  readonly httpClient = createHttpClient(API_URL);
  private readonly handlers = new Map<string, unknown>();

  constructor() {
    this.httpClient.defaults.adapter = async (config) => {
      const route = `${config.method?.toUpperCase()} ${config.url}`;
      if (!this.isReachable || !this.handlers.has(route)) {
        throw new Error(`No response to ${route}.`);
      }
      const request = {
        route,
        body: config.data && JSON.parse(config.data),
        params: config.params,
        token: config.headers.Authorization?.toString().replace("Bearer ", ""),
      };
      this.requests.push(request);
      const handler = this.handlers.get(route);
      const result = typeof handler === "function" ? await handler(request) : handler;
      const { status, data, headers } =
        result instanceof MockResponse ? result : new MockResponse(200, result);
      const body = typeof data === "string" ? data : JSON.stringify(data);
      return { status, statusText: "", data: body, headers, config };
    };
  }

  /** `handler` is a JSON body, a MockResponse, or a function of the request that returns one. */
  setRoute(route: string, handler: unknown) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }
}
