import { type EditComment, MOST_MENTIONS } from "@quarterbeat/contract/comment";
import type { Person } from "@quarterbeat/contract/fields";
import { findMentioned } from "@quarterbeat/domain/feedback/mentions";
import type { UserId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { t } from "@quarterbeat/i18n";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereTeamVisible } from "../../access/audience";
import { takesPart, toPerson } from "../../access/colleagues";
import type { Dependencies } from "../../dependencies";
import { invalidField } from "../../error";
import { byName } from "../../query/byName";
import { isOfMember } from "../../query/isOfMember";
import { whereNameMatches } from "../../query/wordMatch";
import type { Conversation } from "./conversation";

const MOST_CANDIDATES = 100;
const MOST_SUGGESTIONS = 5;

/** Finds those whom a comment can reach: people other than its author who can read it. */
export function makeCommentReaders({ db, actors }: Dependencies) {
  async function among(actor: Actor, conversation: Conversation, userIds: UserId[]): Promise<Person[]> {
    const others = userIds.filter((id) => id !== actor.userId);
    const found = others.length > 0 ? await actors.list(actor.companyId, others) : [];
    return found
      .filter((person) => takesPart(person) && conversation.isReader(person))
      .sort((a, b) => others.indexOf(a.userId) - others.indexOf(b.userId))
      .map(toPerson);
  }

  /** Only colleagues whom the actor can see, and those in the conversation's own team first. */
  async function matching(
    actor: Actor,
    conversation: Conversation,
    name: SQL | undefined,
  ): Promise<Person[]> {
    const candidates = await db
      .select({ id: users.id })
      .from(teamMembers)
      .innerJoin(members, isOfMember(teamMembers))
      .innerJoin(users, eq(users.id, teamMembers.userId))
      .where(
        and(
          eq(teamMembers.companyId, actor.companyId),
          whereTeamVisible(actor, teamMembers.teamId),
          isNull(members.deactivatedAt),
          name,
        ),
      )
      .groupBy(users.id)
      .orderBy(sql`bool_or(${teamMembers.teamId} = ${conversation.teamId}) desc`, byName)
      .limit(MOST_CANDIDATES);
    return among(
      actor,
      conversation,
      candidates.map(({ id }) => id),
    );
  }

  return {
    among,

    async suggest(actor: Actor, conversation: Conversation, typed: string): Promise<Person[]> {
      const startsAWord = typed ? whereNameMatches(users.name, typed) : undefined;
      return (await matching(actor, conversation, startsAWord)).slice(0, MOST_SUGGESTIONS);
    },

    async mentionedIn(
      actor: Actor,
      conversation: Conversation,
      { text, mentionIds }: EditComment,
    ): Promise<Person[]> {
      if (!text.includes("@")) return [];
      const named = await matching(
        actor,
        conversation,
        sql`strpos(lower(${text}), '@' || lower(${users.name})) > 0`,
      );
      const mentioned = findMentioned(text, named, mentionIds);
      if (mentioned.length > MOST_MENTIONS)
        throw invalidField("text", t("feedback.errors.tooManyMentions", { max: MOST_MENTIONS }));
      return mentioned;
    },
  };
}
