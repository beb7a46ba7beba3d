import { API_ROOT, SERVER_TIME_HEADER } from "@quarterbeat/contract/http";
import axios, { isAxiosError } from "axios";
import axiosRetry, { exponentialDelay, isSafeRequestError } from "axios-retry";

import { followServerClock } from "../session/clock";
import { endSession, useSessionStore } from "../session/sessionStore";
import { toApiError } from "./apiError";

export const http = axios.create({ timeout: 20_000 });

export function setServerUrl(url: string): void {
  http.defaults.baseURL = url + API_ROOT;
}

// Reads only. The outbox retries writes, each with its idempotency key.
axiosRetry(http, { retries: 2, retryDelay: exponentialDelay, retryCondition: isSafeRequestError });

http.interceptors.request.use((request) => {
  const token = useSessionStore.getState().session?.token;
  if (token) request.headers.setAuthorization(`Bearer ${token}`, false);
  return request;
});

http.interceptors.response.use(
  (response) => {
    const serverTime = response.headers[SERVER_TIME_HEADER.toLowerCase()];
    if (serverTime) followServerClock(serverTime);
    return response;
  },
  async (error: unknown) => {
    if (isAxiosError(error) && toApiError(error).code === "unauthenticated") {
      await endSession(String(error.config?.headers.Authorization).replace("Bearer ", ""));
    }
    throw error;
  },
);
