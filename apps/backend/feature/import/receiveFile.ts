import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { assertCan } from "../../access/abilities";
import type { Dependencies } from "../../dependencies";
import type { CompanyEnv } from "../../env";
import { Refusal } from "../../error";

const limitBody = bodyLimit({
  maxSize: LIMITS.importBytes,
  onError: () => {
    throw new Refusal("too_large", t("import.file.tooLarge", { megabytes: LIMITS.importBytes / 2 ** 20 }));
  },
});

/** Checks the sender's role, upload rate and file size before the body is buffered. */
export function makeReceiveFile({ rateLimit }: Dependencies): MiddlewareHandler<CompanyEnv> {
  const uploads = rateLimit({ name: "import-uploads", times: 120, perMinutes: 10 });
  return async (c, next) => {
    assertCan(c.var.actor, "administer");
    await uploads.spend(c.var.actor.userId);
    return limitBody(c, next);
  };
}
