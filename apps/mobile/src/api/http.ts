import { API_ROOT, SERVER_TIME_HEADER } from "@quarterbeat/contract/http";
import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from "axios";
import axiosRetry, { exponentialDelay, isSafeRequestError } from "axios-retry";

import { followServerClock } from "../session/clock";
import { useServerAddress } from "../session/serverAddress";
import { type Bearer, endSession, useSessionStore } from "../session/sessionStore";
import { toApiError } from "./apiError";
import { setServerAnswers } from "./connection";

export const http = axios.create({ timeout: 20_000, allowAbsoluteUrls: false });

/** Sends a request with this token to its own server, whoever may have signed in since. */
export function asBearer({ token, serverUrl }: Bearer): {
  baseURL: string;
  headers: { Authorization: string };
} {
  return { baseURL: serverUrl + API_ROOT, headers: { Authorization: `Bearer ${token}` } };
}

function tokenOf(request: AxiosRequestConfig | undefined): string {
  return String(request?.headers?.Authorization).replace("Bearer ", "");
}

// Reads only. The outbox retries writes, each with its idempotency key.
axiosRetry(http, { retries: 2, retryDelay: exponentialDelay, retryCondition: isSafeRequestError });

http.interceptors.request.use((request) => {
  // A request that names its own server gets no token from here.
  if (request.baseURL !== undefined) return request;
  const { session } = useSessionStore.getState();
  if (session) {
    const { baseURL, headers } = asBearer(session);
    return { ...request, baseURL, headers: request.headers.set(headers) };
  }
  const { url, requests } = useServerAddress.getState();
  return { ...request, baseURL: url + API_ROOT, signal: requests.signal };
});

/** Sets the clock by a reply, and tells whether it came from our server at all. */
function noteServerTime(response: AxiosResponse | undefined): boolean {
  const serverTime = response?.headers[SERVER_TIME_HEADER.toLowerCase()];
  if (serverTime) followServerClock(serverTime);
  return Boolean(serverTime);
}

http.interceptors.response.use((response) => {
  // A hotspot's sign-in page answers 200 to anything, and a write that it swallowed must not count as sent.
  if (!noteServerTime(response))
    throw new AxiosError("Another server answered.", AxiosError.ERR_NETWORK, response.config);
  setServerAnswers(true);
  return response;
});

http.interceptors.response.use(undefined, async (error: unknown) => {
  if (isAxiosError(error) && !isCancel(error)) {
    const isOurs = noteServerTime(error.response);
    const token = tokenOf(error.config);
    if (token === useSessionStore.getState().session?.token) setServerAnswers(isOurs);
    if (toApiError(error).code === "unauthenticated") await endSession(token);
  }
  throw error;
});
