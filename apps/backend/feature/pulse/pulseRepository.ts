import type { PulseEntry } from "@quarterbeat/contract/pulse";
import type { CompanyId, QuestionId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { PulseTotals } from "@quarterbeat/domain/pulse/pulse";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { members, reportingSpans, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { questions } from "@quarterbeat/drizzle/reportFormSchema";
import { answers } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, lte, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereMeasuresVisible } from "../../access/people";
import type { Database } from "../../infra/database/database";
import { whereSpanCovers } from "../../query/reportFacts";

/** Whose answers to read, the teams whose questions they get, and the team to compare them with. */
export type PulseScope = { userId: UserId; week: WeekStart; teamIds: TeamId[]; homeTeamId: TeamId | null };

type AskedQuestion = Omit<PulseEntry, "team"> & { teamId: TeamId | null };
type TeamTotals = PulseTotals & { seesEveryAnswer: boolean };
type Asked = { questionId: QuestionId; teamId: TeamId | null };

export function makePulseRepository(db: Database) {
  const selectAsked = db
    .select({
      questionId: questions.id,
      teamId: questions.teamId,
      text: questions.text,
      kind: questions.kind,
      isHappiness: questions.isHappiness,
      active: questions.active,
      stars: answers.stars,
      answer: answers.text,
    })
    .from(questions)
    .leftJoin(
      answers,
      and(
        eq(answers.questionId, questions.id),
        eq(answers.weekStart, sql.placeholder("week")),
        eq(answers.userId, sql.placeholder("userId")),
      ),
    )
    .where(
      sql`${questions.companyId} = ${sql.placeholder("companyId")}
        and (${questions.teamId} is null or ${questions.teamId} = any(${sql.placeholder("teamIds")}::uuid[]))
        and (${questions.active} or ${answers.userId} is not null)`,
    )
    .orderBy(sql`${questions.teamId} nulls first`, questions.order, questions.id)
    .prepare("asked_questions");

  return {
    /** The active questions, and any other that the person answered that week. */
    listAsked(companyId: CompanyId, scope: PulseScope): Promise<AskedQuestion[]> {
      return selectAsked.execute({ companyId, ...scope });
    },

    /** Over the home team for a company's question, and over everyone in the team for a team's own. */
    async teamTotals(
      actor: Actor,
      { questionId, teamId }: Asked,
      { week, homeTeamId }: PulseScope,
    ): Promise<TeamTotals> {
      const people = teamId
        ? db.select({ id: teamMembers.userId }).from(teamMembers).where(eq(teamMembers.teamId, teamId))
        : db
            .select({ id: reportingSpans.userId })
            .from(reportingSpans)
            .where(sql`${reportingSpans.teamId} = ${homeTeamId} and ${whereSpanCovers(week)}`);
      const [totals = { answers: 0, stars: 0, seesEveryAnswer: false }] = await db
        .select({
          answers: sql<number>`count(${answers.stars})::int`,
          stars: sql<number>`coalesce(sum(${answers.stars}), 0)::int`,
          seesEveryAnswer: sql<boolean>`coalesce(bool_and(${whereMeasuresVisible(actor, members)}), false)`,
        })
        .from(members)
        .leftJoin(
          answers,
          and(
            eq(answers.questionId, questionId),
            eq(answers.weekStart, week),
            eq(answers.userId, members.userId),
          ),
        )
        .where(sql`${members.companyId} = ${actor.companyId} and ${members.userId} in ${people}`);
      return totals;
    },

    /** The latest tap stands, in whatever order taps arrive. */
    async save(answer: typeof answers.$inferInsert): Promise<void> {
      await db
        .insert(answers)
        .values(answer)
        .onConflictDoUpdate({
          target: [answers.questionId, answers.weekStart, answers.userId],
          set: answer,
          setWhere: lte(answers.answeredAt, answer.answeredAt),
        });
    },
  };
}
