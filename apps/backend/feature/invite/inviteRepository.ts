import type { DirectoryFilter } from "@quarterbeat/contract/directory";
import type { Invited, ReceivedInvite } from "@quarterbeat/contract/invite";
import type { CompanyId, InviteId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { Role } from "@quarterbeat/domain/organisation/roles";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { companies, invites, inviteUses, members } from "@quarterbeat/drizzle/organisationSchema";
import {
  and,
  arrayContains,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  or,
  type SQL,
  type SQLWrapper,
  sql,
} from "drizzle-orm";
import { chunk } from "es-toolkit";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { whereBeyond } from "../../query/byTime";
import { whereContains } from "../../query/whereContains";

export type StoredInvite = typeof invites.$inferSelect;
type ReceivedInviteRow = Omit<ReceivedInvite, "code"> & Pick<StoredInvite, "codeSeed">;
type Selection = { id?: InviteId; createdBy?: UserId; role?: Role; teamId?: TeamId; linksOnly?: boolean };

const INVITES_A_STATEMENT = 1000;
const MAX_RECEIVED_INVITES = 20;
export const isPendingInvite = and(isNull(invites.acceptedAt), isNull(invites.revokedAt));

function wherePending(companyId: CompanyId, ...conditions: (SQL | undefined)[]): SQL | undefined {
  return and(eq(invites.companyId, companyId), isPendingInvite, ...conditions);
}

export function makeInviteRepository(db: Database) {
  return {
    async find(id: InviteId): Promise<StoredInvite | undefined> {
      const [invite] = await db.select().from(invites).where(eq(invites.id, id));
      return invite;
    },

    async findByCode(codeHash: string): Promise<StoredInvite | undefined> {
      const [invite] = await db.select().from(invites).where(eq(invites.codeHash, codeHash));
      return invite;
    },

    /** Those neither accepted nor revoked, newest first. */
    list(companyId: CompanyId, { q, cursor }: DirectoryFilter): Promise<StoredInvite[]> {
      const isOlder = whereBeyond(cursor, "earlier", invites.createdAt, invites.id);
      return db
        .select()
        .from(invites)
        .where(wherePending(companyId, whereContains(q, invites.email, invites.name), isOlder))
        .orderBy(desc(invites.createdAt), desc(invites.id))
        .limit(PAGE_SIZE + 1);
    },

    /** The open invites mailed to `user`, and the one matching `codeHash` if it is open or `user` accepted it. */
    listReceived(
      user: { id: UserId; email: string },
      codeHash: string | undefined,
      now: Instant,
    ): Promise<ReceivedInviteRow[]> {
      const isAddressedToUser = eq(invites.email, user.email);
      const isMailedToUser = and(isAddressedToUser, isNotNull(invites.sentAt));
      const matchesCode = codeHash
        ? and(eq(invites.codeHash, codeHash), or(isNull(invites.email), isAddressedToUser))
        : sql`false`;
      const isOpen = and(isPendingInvite, gt(invites.expiresAt, now));
      const isAccepted = sql<boolean>`${inviteUses.userId} is not null`;
      return db
        .select({
          codeSeed: invites.codeSeed,
          role: invites.role,
          companyName: companies.name,
          inviterName: users.name,
          isAccepted,
        })
        .from(invites)
        .innerJoin(companies, eq(companies.id, invites.companyId))
        .innerJoin(users, eq(users.id, invites.createdBy))
        .leftJoin(inviteUses, and(eq(inviteUses.inviteId, invites.id), eq(inviteUses.userId, user.id)))
        .where(or(and(isMailedToUser, isOpen), and(matchesCode, or(isOpen, isAccepted))))
        .orderBy(desc(invites.createdAt), desc(invites.id))
        .limit(MAX_RECEIVED_INVITES);
    },

    /** Oldest first. */
    async listUnsent(companyId: CompanyId): Promise<Pick<StoredInvite, "id" | "teamId">[]> {
      return db
        .select({ id: invites.id, teamId: invites.teamId })
        .from(invites)
        .where(wherePending(companyId, isNotNull(invites.email), isNull(invites.sentAt)))
        .orderBy(invites.createdAt, invites.id);
    },

    /** Those of the addresses that belong to the company, or hold an invitation to it that is still good. */
    async listKnown(companyId: CompanyId, emails: string[], now: Instant): Promise<Invited["skipped"]> {
      type Reason = Invited["skipped"][number]["reason"];
      const isListed = (column: SQLWrapper): SQL => sql`${column} = any(${sql.param(emails)}::text[])`;
      const belonging = db
        .select({
          email: sql<string>`${users.email}`,
          reason: sql<Reason>`case when ${members.deactivatedAt} is null then 'member' else 'deactivated' end`,
        })
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(and(eq(members.companyId, companyId), isListed(users.email)));
      const invited = db
        .select({ email: sql<string>`${invites.email}`, reason: sql<Reason>`'invited'` })
        .from(invites)
        .where(
          wherePending(
            companyId,
            isListed(invites.email),
            or(isNull(invites.sentAt), gt(invites.expiresAt, now)),
          ),
        );
      return [...(await belonging), ...(await invited)];
    },

    /** Gives the ids that were not taken. */
    async add(rows: (typeof invites.$inferInsert)[]): Promise<InviteId[]> {
      const ids: InviteId[] = [];
      for (const some of chunk(rows, INVITES_A_STATEMENT)) {
        const added = await db
          .insert(invites)
          .values(some)
          .onConflictDoNothing()
          .returning({ id: invites.id });
        ids.push(...added.map(({ id }) => id));
      }
      return ids;
    },

    async update(ids: InviteId[], changes: Partial<StoredInvite>): Promise<void> {
      await db.update(invites).set(changes).where(isAnyOf(invites.id, ids));
    },

    /** Gives how many there were. */
    async revoke(companyId: CompanyId, which: Selection, revokedAt: Instant): Promise<number> {
      const selected = wherePending(
        companyId,
        which.id && eq(invites.id, which.id),
        which.createdBy && eq(invites.createdBy, which.createdBy),
        which.role && eq(invites.role, which.role),
        which.teamId && eq(invites.teamId, which.teamId),
        which.linksOnly ? isNull(invites.email) : undefined,
      );
      return (await db.update(invites).set({ revokedAt }).where(selected)).rowCount ?? 0;
    },

    async removeObservedTeam(companyId: CompanyId, teamId: TeamId): Promise<void> {
      await db
        .update(invites)
        .set({ observerTeamIds: sql`array_remove(${invites.observerTeamIds}, ${teamId}::uuid)` })
        .where(wherePending(companyId, arrayContains(invites.observerTeamIds, [teamId])));
    },

    /** False if the person has used it before. */
    async addUse(inviteId: InviteId, userId: UserId): Promise<boolean> {
      const { rowCount } = await db.insert(inviteUses).values({ inviteId, userId }).onConflictDoNothing();
      return rowCount === 1;
    },
  };
}
