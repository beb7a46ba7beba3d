import type { PersonAnswers } from "@quarterbeat/contract/pulseResults";
import type { CompanyId, QuestionId, TeamId, UserId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { questions } from "@quarterbeat/drizzle/reportFormSchema";
import { personTallies } from "@quarterbeat/drizzle/tallySchema";
import { answers } from "@quarterbeat/drizzle/weekSchema";
import { and, between, count, eq, inArray, isNull, not, or, type SQL, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereMeasuresVisible } from "../../access/people";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE } from "../../lib/paging";
import { byName, whereAfterName } from "../../query/byName";
import { isOfMember } from "../../query/isOfMember";
import { total } from "../../query/itemCounts";
import { whereOverseen } from "../../query/overseenPeople";
import { personColumns } from "../../query/personColumns";
import type { Weeks } from "../../query/pulseQuery";
import type { Scope } from "../../query/talliedWeek";
import type { StoredQuestion } from "../reportForm/reportFormRepository";

/** Whose answers to list: one person's, those of a team with a question of its own, or a scope's. */
type Asked = { userId: UserId | undefined; question: StoredQuestion; scope: Scope; weeks: Weeks };

function whereAnswered(questionId: QuestionId, { first, last }: Weeks): SQL | undefined {
  return and(eq(answers.questionId, questionId), between(answers.weekStart, first, last));
}

export function makePulseResultsRepository(db: Database) {
  const seatedIn = (teamId: TeamId) =>
    db
      .select({ id: teamMembers.userId })
      .from(teamMembers)
      .innerJoin(members, isOfMember(teamMembers))
      .where(and(eq(teamMembers.teamId, teamId), isNull(members.deactivatedAt)));
  const membersWhere = (actor: Actor, condition: SQL) =>
    db
      .select({ id: members.userId })
      .from(members)
      .where(and(eq(members.companyId, actor.companyId), condition));

  function whereAsked(actor: Actor, { userId, question, scope, weeks }: Asked): SQL | undefined {
    if (userId) return eq(users.id, userId);
    if (!question.teamId) {
      const inScope = and(eq(personTallies.weekStart, weeks.last), whereOverseen(actor, scope));
      return inArray(users.id, db.select({ id: personTallies.userId }).from(personTallies).where(inScope));
    }
    const answered = db.select({ id: answers.userId }).from(answers).where(whereAnswered(question.id, weeks));
    return and(
      inArray(users.id, seatedIn(question.teamId).union(answered)),
      inArray(users.id, membersWhere(actor, whereMeasuresVisible(actor, members))),
    );
  }

  return {
    /** The company's and these teams', switched-off ones included, as they keep their answers. */
    listQuestions(companyId: CompanyId, teamIds: TeamId[]): Promise<StoredQuestion[]> {
      return db
        .select()
        .from(questions)
        .where(
          and(
            eq(questions.companyId, companyId),
            or(isNull(questions.teamId), isAnyOf(questions.teamId, teamIds)),
          ),
        )
        .orderBy(not(questions.active), sql`${questions.teamId} nulls first`, questions.order, questions.id);
    },

    /** A team's own question is put to everyone in it, whatever their home team, so the tallies do not serve. */
    listTeamTotals(actor: Actor, questionId: QuestionId, teamId: TeamId, weeks: Weeks) {
      const isSeen = whereMeasuresVisible(actor, members);
      const unseenInTeam = membersWhere(
        actor,
        sql`${members.userId} in ${seatedIn(teamId)} and not ${isSeen}`,
      );
      return db
        .select({
          weekStart: answers.weekStart,
          answers: count(answers.stars),
          stars: total(answers.stars),
          seesEveryAnswer: sql<boolean>`bool_and(${isSeen}) and not exists ${unseenInTeam}`,
        })
        .from(answers)
        .innerJoin(members, isOfMember(answers))
        .where(whereAnswered(questionId, weeks))
        .groupBy(answers.weekStart);
    },

    /** By name, those whose answers the actor may see. */
    listPeople(actor: Actor, asked: Asked, cursor: string | undefined): Promise<PersonAnswers[]> {
      const given = sql`
        select coalesce(json_agg(json_build_object('weekStart', week_start, 'stars', stars, 'answer', text) order by week_start), '[]')
        from ${answers} where ${answers.userId} = ${users.id} and ${whereAnswered(asked.question.id, asked.weeks)}
          and coalesce(stars::text, text) is not null`;
      return db
        .select({ person: personColumns, answers: sql<PersonAnswers["answers"]>`(${given})` })
        .from(users)
        .where(and(whereAsked(actor, asked), whereAfterName(cursor)))
        .orderBy(byName)
        .limit(PAGE_SIZE + 1);
    },
  };
}
