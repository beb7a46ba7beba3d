import type { User } from "@quarterbeat/contract/account";
import { mailedCodes, signUps, users } from "@quarterbeat/drizzle/accountSchema";
import { invites, inviteUses } from "@quarterbeat/drizzle/organisationSchema";
import { idempotencyKeys } from "@quarterbeat/drizzle/requestSchema";
import { answers } from "@quarterbeat/drizzle/weekSchema";
import { t } from "@quarterbeat/i18n";
import { and, eq, inArray, isNotNull, or } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

/** The row of `users` stays, nameless, so that the person's work keeps an author. */
export async function eraseAccount(db: Database, { id, email }: User): Promise<void> {
  const used = db.select({ id: inviteUses.inviteId }).from(inviteUses).where(eq(inviteUses.userId, id));
  const toEarlierAddress = and(isNotNull(invites.email), inArray(invites.id, used));
  await db.delete(invites).where(or(eq(invites.email, email), toEarlierAddress));
  await db.delete(signUps).where(eq(signUps.email, email));
  await db.delete(mailedCodes).where(eq(mailedCodes.email, email));
  await db.delete(answers).where(eq(answers.userId, id));
  // Their stored replies repeat what the person wrote.
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, id));
  await db
    .update(users)
    .set({ name: t("account.formerMember"), email: null, passwordHash: null })
    .where(eq(users.id, id));
}
