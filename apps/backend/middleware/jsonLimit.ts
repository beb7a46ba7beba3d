import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { Refusal } from "../error";

const limit = bodyLimit({
  maxSize: LIMITS.jsonBytes,
  onError: () => {
    throw new Refusal("too_large", t("errors.requestTooLarge", { kilobytes: LIMITS.jsonBytes / 1024 }));
  },
});

/**
 * Receives a JSON body whole, so that a slow sender never holds a transaction open.
 * Routes that take a file set their own limit.
 */
export const receiveJson: MiddlewareHandler = (c, next) => {
  if (!/json/i.test(c.req.header("Content-Type") ?? "")) return next();

  async function receiveBody(): Promise<void> {
    await c.req.text();
    await next();
  }

  // Node enforces a declared length, and `limit` would wrap the body in a slow web stream.
  const isDeclaredSmall = Number(c.req.header("Content-Length")) <= LIMITS.jsonBytes;
  return isDeclaredSmall ? receiveBody() : limit(c, receiveBody);
};
