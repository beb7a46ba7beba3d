import { members } from "@quarterbeat/drizzle/organisationSchema";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/** Matches a person's row in any table to their row in `members`. */
export function isOfMember({ companyId, userId }: Record<"companyId" | "userId", SQLWrapper>): SQL {
  return sql`(${companyId} = ${members.companyId} and ${userId} = ${members.userId})`;
}
