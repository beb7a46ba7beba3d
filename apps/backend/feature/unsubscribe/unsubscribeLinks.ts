import { timingSafeEqual } from "node:crypto";

import { API_ROOT } from "@quarterbeat/contract/http";
import { companyIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { MAIL_KINDS } from "@quarterbeat/domain/schedule/mailKinds";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";

const subscriptionSchema = z.object({
  companyId: companyIdSchema,
  userId: userIdSchema,
  list: z.enum([...MAIL_KINDS, "notices"]),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

declare module "../../activity" {
  interface Activities {
    unsubscribed: Subscription;
  }
}

/** A link stops one kind of mail to one person, and is good for nothing else. It needs no sign-in. */
export function makeUnsubscribeLinks({ settings, sign }: Dependencies) {
  function tokenFor({ companyId, userId, list }: Subscription): string {
    const claim = `${companyId}.${userId}.${list}`;
    return `${claim}.${sign("unsubscribe", claim).slice(0, 32)}`;
  }

  return {
    linkFor({ companyId, userId }: Omit<Subscription, "list">, list: Subscription["list"]): string {
      return `${settings.PUBLIC_URL}${API_ROOT}/unsubscribe/${tokenFor({ companyId, userId, list })}`;
    },

    /** Undefined for a token that this server did not make. */
    read(token: string): Subscription | undefined {
      const [companyId, userId, list] = token.split(".");
      const subscription = subscriptionSchema.safeParse({ companyId, userId, list }).data;
      if (!subscription) return undefined;
      const [given, genuine] = [Buffer.from(token), Buffer.from(tokenFor(subscription))];
      return given.length === genuine.length && timingSafeEqual(given, genuine) ? subscription : undefined;
    },
  };
}
