import { channelsSchema, preferenceParamSchema, preferencesSchema } from "@quarterbeat/contract/preference";
import { Hono } from "hono";

import type { CompanyEnv } from "../../env";
import { describe, takes } from "../../lib/route";
import type { PreferenceUsecase } from "./preferenceUsecase";

export function makePreferenceRoute(preferences: PreferenceUsecase) {
  return new Hono<CompanyEnv>()
    .get(
      "/notification-preferences",
      describe("What reaches you by push and by e-mail", 200, preferencesSchema),
      async (c) => c.json(await preferences.read(c.var.actor)),
    )
    .patch(
      "/notification-preferences/:kind",
      describe("Switch push or e-mail on or off for one kind of notice", 200, preferencesSchema),
      takes("param", preferenceParamSchema),
      takes("json", channelsSchema),
      async (c) =>
        c.json(await preferences.change(c.var.actor, c.req.valid("param").kind, c.req.valid("json"))),
    );
}

export type PreferenceRoute = ReturnType<typeof makePreferenceRoute>;
