import { ERROR_STATUS, type ErrorBody } from "@quarterbeat/contract/error";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";

import { RateLimited, Refusal } from "../error";
import type { Logger } from "../infra/logger";

function toRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status === 400)
    return new Refusal("invalid_input", error.message);
  return new Refusal("internal");
}

export function answerErrors(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { code, message, fields } = toRefusal(error);
    if (code === "internal") logger.error({ error }, "request failed");
    // The rest of the body will not be read, so the connection is of no further use.
    if (code === "too_large") c.header("Connection", "close");
    if (error instanceof RateLimited) c.header("Retry-After", String(error.retryAfterSeconds));
    return c.json({ error: { code, message, fields } } satisfies ErrorBody, ERROR_STATUS[code]);
  };
}
