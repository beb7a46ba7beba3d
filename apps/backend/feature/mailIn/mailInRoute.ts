import { membershipSchema } from "@quarterbeat/contract/account";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe } from "../../lib/route";
import type { MailInUsecase } from "./mailInUsecase";

export function makeMailInRoute(mailIn: MailInUsecase) {
  return new Hono<CompanyEnv>().post(
    "/inbound-address/replace",
    describe("Replace your address for reports by e-mail", 200, membershipSchema),
    async (c) => c.json(await mailIn.replaceAddress(c.var.actor)),
  );
}

export type MailInRoute = ReturnType<typeof makeMailInRoute>;
