import { RequestError } from "@/lib/RequestError";
import { useSessionStore } from "@/stores/sessionStore";
import { errorResponseSchema, SECOND_MS } from "@hereabouts/contract";
import { AxiosError, create, type AxiosRequestConfig, type Method } from "axios";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: "json",
  transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
});
const errorListeners = new Set<(error: RequestError) => void>();

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of the API path `path`. */
export function resolveApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Calls `listener` for each failed request of the current session. Returns the function that unsubscribes. */
export function subscribeToRequestErrors(listener: (error: RequestError) => void): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

function convertToRequestError({ response, code, message }: AxiosError): RequestError {
  if (!response) return new RequestError(code === AxiosError.ETIMEDOUT ? "TIMEOUT" : "NETWORK_ERROR", message);
  const body = errorResponseSchema.safeParse(response.data).data;
  if (body) return new RequestError(body.code, body.message, body);
  // A response without an API error body comes from a reverse proxy.
  return new RequestError(response.status === 413 ? "PAYLOAD_TOO_LARGE" : "UNAVAILABLE", message);
}

/** Sends a request with `token` and returns the response body. Rejects with a RequestError. */
export async function sendRequestWithToken<Body>(token: string | null, config: AxiosRequestConfig): Promise<Body> {
  try {
    return (await httpClient.request<Body>({ ...config, headers: { ...config.headers, ...getAuthHeaders(token) } }))
      .data;
  } catch (error) {
    throw convertToRequestError(error as AxiosError);
  }
}

/** Sends a request in the current session. A result that arrives after the session has changed is discarded. */
export async function sendRequest<Body = void>(
  method: Method,
  path: string,
  config?: AxiosRequestConfig,
): Promise<Body> {
  const { token } = useSessionStore.getState();
  try {
    return await sendRequestWithToken<Body>(token, { ...config, method, url: path }).finally(() => {
      if (token !== useSessionStore.getState().token) {
        throw new RequestError("SESSION_CHANGED", `The session changed during a ${method} request`);
      }
    });
  } catch (error) {
    if (!config?.signal?.aborted) errorListeners.forEach((listener) => listener(error as RequestError));
    throw error;
  }
}
