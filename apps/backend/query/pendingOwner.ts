import { invites } from "@quarterbeat/drizzle/organisationSchema";
import { t } from "@quarterbeat/i18n";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** The name on the pending owner's invite, or else their address's local part. Null without a pending owner. */
export function selectPendingOwnerName(
  goal: Record<"companyId" | "pendingOwnerEmail", SQLWrapper>,
): SQL<string | null> {
  const inviteName = sql`
    select invite.name from ${invites} invite
    where invite.company_id = ${goal.companyId} and invite.email = ${goal.pendingOwnerEmail}
    order by invite.created_at desc limit 1`;
  return sql`case when ${goal.pendingOwnerEmail} is not null
    then coalesce((${inviteName}), split_part(${goal.pendingOwnerEmail}, '@', 1)) end`;
}

/** Overrides a view's `ownerName` while its owner is pending. */
export function describePendingOwner(name: string | null): { ownerName: string } | null {
  return name === null ? null : { ownerName: t("import.pendingOwner", { name }) };
}
