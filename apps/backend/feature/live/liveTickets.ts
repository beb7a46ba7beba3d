import { readJson } from "@quarterbeat/contract/json";
import { companyIdSchema, sessionIdSchema, userIdSchema } from "@quarterbeat/domain/ids";
import { addTime, MINUTE } from "@quarterbeat/domain/time/instant";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { Refusal } from "../../error";
import { isSameSecret } from "../../infra/secrets";

const holderSchema = z.object({
  companyId: companyIdSchema,
  userId: userIdSchema,
  sessionId: sessionIdSchema,
});
const claimSchema = z.object({ holder: holderSchema, expiresAt: z.string() });

export type TicketHolder = z.infer<typeof holderSchema>;

/** A browser's WebSocket sends no headers, and proxies log addresses. So the address holds a ticket, not the token. */
export function makeLiveTickets({ sign, clock }: Dependencies) {
  const withSignature = (claim: string): string => `${claim}.${sign("live", claim)}`;

  return {
    issue(holder: TicketHolder): string {
      const claim = JSON.stringify({ holder, expiresAt: addTime(clock.now(), MINUTE) });
      return withSignature(Buffer.from(claim).toString("base64url"));
    },

    redeem(ticket: string): TicketHolder {
      const [encoded = ""] = ticket.split(".");
      const hasValidSignature = isSameSecret(ticket, withSignature(encoded));
      const claim = hasValidSignature && readJson(claimSchema, Buffer.from(encoded, "base64url"));
      if (!claim || claim.expiresAt < clock.now()) throw new Refusal("unauthenticated");
      return claim.holder;
    },
  };
}

export type LiveTickets = ReturnType<typeof makeLiveTickets>;
