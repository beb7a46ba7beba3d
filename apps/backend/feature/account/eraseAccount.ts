import type { User } from "@quarterbeat/contract/account";
import { splitByMentions } from "@quarterbeat/domain/feedback/mentions";
import { mailedCodes, signUps, users } from "@quarterbeat/drizzle/accountSchema";
import { comments } from "@quarterbeat/drizzle/feedbackSchema";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { invites, inviteUses, members } from "@quarterbeat/drizzle/organisationSchema";
import { pushes } from "@quarterbeat/drizzle/pushSchema";
import { idempotencyKeys } from "@quarterbeat/drizzle/requestSchema";
import { answers } from "@quarterbeat/drizzle/weekSchema";
import { t } from "@quarterbeat/i18n";
import { and, arrayContains, eq, inArray, isNotNull, like, or } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { whereContains } from "../../query/whereContains";

async function eraseAddress(db: Database, { id, email }: User): Promise<void> {
  const usedInviteIds = db
    .select({ id: inviteUses.inviteId })
    .from(inviteUses)
    .where(eq(inviteUses.userId, id));
  const sentToPreviousAddress = and(isNotNull(invites.email), inArray(invites.id, usedInviteIds));
  await db.delete(invites).where(or(eq(invites.email, email), sentToPreviousAddress));
  await db.delete(signUps).where(eq(signUps.email, email));
  await db.delete(mailedCodes).where(eq(mailedCodes.email, email));
  for (const table of [objectives, keyResults])
    await db.update(table).set({ pendingOwnerEmail: null }).where(eq(table.pendingOwnerEmail, email));
}

/** A comment stores a mention as `@name` in its text. */
async function anonymiseMentions(db: Database, user: User, placeholder: string): Promise<void> {
  const rows = await db
    .select({ id: comments.id, text: comments.text })
    .from(comments)
    .where(arrayContains(comments.mentionIds, [user.id]));
  for (const { id, text } of rows) {
    const parts = splitByMentions(text, [user]).map((part) =>
      part.people.length > 0 ? `@${placeholder}` : part.text,
    );
    await db
      .update(comments)
      .set({ text: parts.join("") })
      .where(eq(comments.id, id));
  }
}

/** Stored responses and pushes are short-lived copies that contain the person's name and texts. */
async function eraseCopies(db: Database, { id, name }: User): Promise<void> {
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, id));
  // Colleagues keep their keys, so that a retry still changes nothing.
  await db
    .update(idempotencyKeys)
    .set({ response: "" })
    .where(like(idempotencyKeys.response, `%${id}%`));

  const companyIds = db.select({ id: members.companyId }).from(members).where(eq(members.userId, id));
  const containsName = and(
    inArray(pushes.companyId, companyIds),
    whereContains(name, pushes.title, pushes.body),
  );
  await db.delete(pushes).where(or(eq(pushes.userId, id), containsName));
}

/** Keeps the `users` row under a placeholder name, so that the person's work still has an author. */
export async function eraseAccount(db: Database, user: User): Promise<void> {
  const placeholder = t("account.formerMember");
  await eraseAddress(db, user);
  await anonymiseMentions(db, user, placeholder);
  await eraseCopies(db, user);
  await db.delete(answers).where(eq(answers.userId, user.id));
  await db
    .update(users)
    .set({ name: placeholder, email: null, passwordHash: null })
    .where(eq(users.id, user.id));
}
