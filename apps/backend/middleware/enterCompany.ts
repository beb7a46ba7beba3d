import { companyIdSchema } from "@quarterbeat/domain/ids";
import type { MiddlewareHandler } from "hono";

import type { Dependencies } from "../dependencies";
import type { CompanyEnv } from "../env";
import { orNotFound } from "../error";

/** To anyone but its active members, a company does not exist. */
export function enterCompany({ actors }: Dependencies): MiddlewareHandler<CompanyEnv> {
  return async (c, next) => {
    const companyId = orNotFound(companyIdSchema.safeParse(c.req.param("companyId")).data);
    const actor = await actors.find(companyId, c.var.user.id);
    c.set("actor", orNotFound(actor?.active && actor));
    await next();
  };
}
