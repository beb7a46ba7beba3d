export const API_ROOT = "/api/v1";
export const IDEMPOTENCY_HEADER = "Idempotency-Key";
/** The server's clock on every reply, so that a device with a wrong clock still knows the week. */
export const SERVER_TIME_HEADER = "Server-Time";
