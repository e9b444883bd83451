import type { ErrorResponse } from "@hereabouts/contract";

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** A JSON client for the server's HTTP API that sends `token` as its bearer token. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  /** Resolves for every HTTP status. A FormData `body` is sent as multipart, and any other as JSON. */
  async sendRequest<Body = ErrorResponse>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...this.headers,
        ...(this.token !== undefined && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !(body instanceof FormData) && { "content-type": "application/json" }),
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: (await (isJson ? response.json() : response.text())) as Body,
    };
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  async fetchJson<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.sendRequest<Body>(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }
}
