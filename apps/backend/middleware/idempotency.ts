import { IDEMPOTENCY_HEADER } from "@quarterbeat/contract/http";
import { idempotencyKeys } from "@quarterbeat/drizzle/requestSchema";
import { t } from "@quarterbeat/i18n";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { MiddlewareHandler } from "hono";

import type { Dependencies } from "../dependencies";
import type { AccountEnv } from "../env";
import { invalidField } from "../error";
import { toPlaceholders } from "../infra/database/placeholders";

const LONGEST_KEY = 200;

/**
 * Runs a write that carries a key in one transaction with the record of that key. A retry gets the
 * first answer and changes nothing; a write that was refused leaves no record and can be tried again.
 */
export function honourIdempotencyKey({
  db,
  transaction,
  clock,
}: Dependencies): MiddlewareHandler<AccountEnv> {
  const { response, ...claimColumns } = getTableColumns(idempotencyKeys);
  const claimKey = db
    .insert(idempotencyKeys)
    .values(toPlaceholders(claimColumns))
    .onConflictDoNothing()
    .prepare("claim_idempotency_key");
  // An upsert always uses the index. An update prepared while the table was empty would keep scanning it.
  const saveResponse = db
    .insert(idempotencyKeys)
    .values(toPlaceholders(claimColumns))
    .onConflictDoUpdate({
      target: [idempotencyKeys.userId, idempotencyKeys.key],
      set: toPlaceholders({ response }),
    })
    .prepare("save_idempotent_response");

  return async (c, next) => {
    const key = c.req.header(IDEMPOTENCY_HEADER);
    if (!key || c.req.method === "GET" || c.req.method === "HEAD") return next();
    if (key.length > LONGEST_KEY)
      throw invalidField(IDEMPOTENCY_HEADER, t("errors.field.tooLong", { max: LONGEST_KEY }));

    const userId = c.var.user.id;
    const request = `${c.req.method} ${new URL(c.req.url).pathname}`;

    async function replayResponse(claimedKey: string): Promise<Response> {
      const [first] = await db
        .select()
        .from(idempotencyKeys)
        .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, claimedKey)));
      if (first?.request !== request) throw invalidField(IDEMPOTENCY_HEADER, t("errors.keyReused"));
      return first.response
        ? c.body(first.response, 200, { "Content-Type": "application/json" })
        : c.body(null, 204);
    }

    try {
      return await transaction(async () => {
        const record = { userId, key, request, createdAt: clock.now() };
        const claim = await claimKey.execute(record);
        if (claim.rowCount === 0) return replayResponse(key);
        await next();
        if (c.error) throw c.error;
        const body = c.var.replayBody ?? (await c.res.clone().text());
        await saveResponse.execute({ ...record, response: body });
      });
    } catch (error) {
      // The route's own error has its answer already. It was thrown again only to roll back.
      if (error !== c.error) throw error;
    }
  };
}
