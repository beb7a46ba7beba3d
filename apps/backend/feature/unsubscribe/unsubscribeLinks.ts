import { API_ROOT } from "@quarterbeat/contract/http";
import { companyIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { NOTICE_KINDS, type NoticeKind } from "@quarterbeat/domain/notice/kinds";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { isSameSecret } from "../../infra/secrets";

const subscriptionSchema = z.object({
  companyId: companyIdSchema,
  userId: userIdSchema,
  kind: z.enum(NOTICE_KINDS),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** A link stops one kind of mail to one person, and is good for nothing else. It needs no sign-in. */
export function makeUnsubscribeLinks({ settings, sign }: Dependencies) {
  function tokenFor({ companyId, userId, kind }: Subscription): string {
    const claim = `${companyId}.${userId}.${kind}`;
    return `${claim}.${sign("unsubscribe", claim).slice(0, 32)}`;
  }

  return {
    linkFor({ companyId, userId }: Omit<Subscription, "kind">, kind: NoticeKind): string {
      return `${settings.PUBLIC_URL}${API_ROOT}/unsubscribe/${tokenFor({ companyId, userId, kind })}`;
    },

    /** Undefined for a token that this server did not make. */
    read(token: string): Subscription | undefined {
      const [companyId, userId, kind] = token.split(".");
      const subscription = subscriptionSchema.safeParse({ companyId, userId, kind }).data;
      return subscription && isSameSecret(token, tokenFor(subscription)) ? subscription : undefined;
    },
  };
}
