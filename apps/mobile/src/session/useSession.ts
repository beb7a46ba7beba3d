import type { Membership, User } from "@quarterbeat/contract/account";
import type { Outbox } from "@quarterbeat/outbox/outbox";
import { createContext, use } from "react";

import type { DraftStore } from "./draftStore";
import type { Session } from "./sessionStore";

export type OpenSession = Session & { outbox: Outbox; drafts: DraftStore };

export const SessionContext = createContext<OpenSession | null>(null);

export function useSession(): OpenSession {
  const session = use(SessionContext);
  if (!session) throw new Error("This needs a signed-in person.");
  return session;
}

export function currentMembership({ memberships, chosenCompanyId }: Session): Membership | undefined {
  return memberships.find(({ companyId }) => companyId === chosenCompanyId) ?? memberships[0];
}

/** The signed-in person in the company that is open. */
export function useMember(): Membership & { user: User } {
  const session = useSession();
  const membership = currentMembership(session);
  if (!membership) throw new Error("This needs an open company.");
  return { ...membership, user: session.user };
}
