import type { PulseEntry } from "@quarterbeat/contract/pulse";
import type { CompanyId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { members, reportingSpans, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { questions } from "@quarterbeat/drizzle/reportFormSchema";
import { answers } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, getTableColumns, lte, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { seatsOfMember } from "../../access/actorRepository";
import type { Database } from "../../infra/database/database";
import { toPlaceholders } from "../../infra/database/placeholders";
import { whereSpanCovers } from "../../query/reportFacts";

/** Whose answers to read, the teams whose questions they get, and the team to compare them with. */
export type PulseScope = { userId: UserId; week: WeekStart; teamIds: TeamId[]; homeTeamId: TeamId | null };

export type Respondent = Pick<Actor, "userId" | "homeTeamId" | "teams"> & { stars: number | null };
type AskedQuestion = Omit<PulseEntry, "team"> & { teamId: TeamId | null; respondents: Respondent[] };

const week = sql.placeholder("week");

/** The home team for a company's question, and for a team's own its members and anyone else who answered it. */
const respondentIds = sql`
  select ${reportingSpans.userId} from ${reportingSpans}
  where ${questions.teamId} is null and ${reportingSpans.teamId} = ${sql.placeholder("homeTeamId")} and ${whereSpanCovers(week)}
  union all select ${teamMembers.userId} from ${teamMembers} where ${teamMembers.teamId} = ${questions.teamId}
  union all select answer.user_id from ${answers} answer
  where ${questions.teamId} is not null and answer.question_id = ${questions.id} and answer.week_start = ${week}`;

const respondents = sql<Respondent[]>`(
  select coalesce(json_agg(respondent), '[]') from (
    select ${members.userId} as "userId", ${members.homeTeamId} as "homeTeamId", ${seatsOfMember} as teams,
      (select answer.stars from ${answers} answer
        where answer.question_id = ${questions.id} and answer.week_start = ${week} and answer.user_id = ${members.userId})
    from ${members}
    where ${members.companyId} = ${questions.companyId} and ${members.userId} = any(array(${respondentIds}))
  ) respondent)`;

const isOnForm = sql<boolean>`(${questions.active}
  and (${questions.teamId} is null or ${questions.teamId} = any(${sql.placeholder("teamIds")}::uuid[])))`;

const answeredQuestionIds = sql`
  select answer.question_id from ${answers} answer where answer.user_id = ${sql.placeholder("userId")} and answer.week_start = ${week}`;

export function makePulseRepository(db: Database) {
  const selectAsked = db
    .select({
      questionId: questions.id,
      text: questions.text,
      kind: questions.kind,
      isHappiness: questions.isHappiness,
      teamId: questions.teamId,
      active: isOnForm,
      stars: answers.stars,
      answer: answers.text,
      respondents,
    })
    .from(questions)
    .leftJoin(
      answers,
      and(
        eq(answers.questionId, questions.id),
        eq(answers.weekStart, week),
        eq(answers.userId, sql.placeholder("userId")),
      ),
    )
    .where(
      sql`${questions.companyId} = ${sql.placeholder("companyId")}
        and (${isOnForm} or ${questions.id} = any(array(${answeredQuestionIds})))`,
    )
    .orderBy(sql`${questions.teamId} nulls first`, questions.order, questions.id)
    .prepare("asked_questions");

  const newAnswer = toPlaceholders(getTableColumns(answers));
  const upsertAnswer = db
    .insert(answers)
    .values(newAnswer)
    .onConflictDoUpdate({
      target: [answers.questionId, answers.weekStart, answers.userId],
      set: newAnswer,
      setWhere: lte(answers.answeredAt, newAnswer.answeredAt),
    })
    .prepare("save_answer");

  return {
    /** The questions on the person's form, which are `active`, and any other that they answered in the week. */
    listAsked(companyId: CompanyId, scope: PulseScope): Promise<AskedQuestion[]> {
      return selectAsked.execute({ companyId, ...scope });
    },

    /** The latest tap stands, in whatever order taps arrive. */
    async save(answer: typeof answers.$inferSelect): Promise<void> {
      await upsertAnswer.execute(answer);
    },
  };
}
