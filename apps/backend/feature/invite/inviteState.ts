import type { Invite } from "@quarterbeat/contract/invite";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import type { Instant } from "@quarterbeat/domain/time/instant";

import type { StoredInvite } from "./inviteRepository";

export function isOpen(invite: StoredInvite, now: Instant): boolean {
  return invite.expiresAt > now && !invite.acceptedAt && !invite.revokedAt;
}

/** Such an invite rests, and works again if the team is restored. */
export function leadsToArchive({ teamId }: { teamId: TeamId | null }, tree: TeamTree): boolean {
  return Boolean(teamId && tree.get(teamId)?.archivedAt);
}

export function stateOf(invite: StoredInvite, tree: TeamTree, now: Instant): Invite["state"] {
  if (invite.acceptedAt) return "accepted";
  if (invite.revokedAt) return "revoked";
  if (leadsToArchive(invite, tree)) return "teamArchived";
  if (invite.email && !invite.sentAt) return "unsent";
  if (!isOpen(invite, now)) return "expired";
  return invite.undeliverable ? "undeliverable" : "open";
}
