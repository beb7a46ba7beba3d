import type { Page } from "@quarterbeat/contract/page";
import type {
  PersonAnswers,
  PulseFilter,
  PulsePeopleFilter,
  PulseResults,
  ResultQuestion,
} from "@quarterbeat/contract/pulseResults";
import type { TeamId } from "@quarterbeat/domain/ids";
import { pulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { toPerson } from "../../access/colleagues";
import { canSeeMeasures } from "../../access/people";
import { canSeeTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { orNotFound, Refusal } from "../../error";
import { toPage } from "../../lib/paging";
import { makePulseQuery, toTrend, trendUpTo } from "../../query/pulseQuery";
import { compareTeams } from "../../query/sideBySide";
import { indexByScope, type Scope, scopeOf } from "../../query/talliedWeek";
import type { StoredQuestion } from "../reportForm/reportFormRepository";
import { makeTallyUsecase } from "../tally/tallyUsecase";
import { makePulseResultsRepository } from "./pulseResultsRepository";

type View = {
  week: WeekStart;
  person: Actor | undefined;
  teamId: TeamId | undefined;
  scope: Scope;
  question: StoredQuestion;
  questions: StoredQuestion[];
};
type Averages = Pick<PulseResults, "trend" | "teams" | "teamCount">;

function nameTeam(actor: Actor, teamId: TeamId | null | undefined): PulseResults["team"] {
  const team = teamId && actor.tree.get(teamId);
  return team ? { id: team.id, name: team.name } : null;
}

function showQuestion(actor: Actor, { id, text, kind, active, teamId }: StoredQuestion): ResultQuestion {
  return { questionId: id, text, kind, active, team: nameTeam(actor, teamId) };
}

export function makePulseResultsUsecase(dependencies: Dependencies) {
  const { db, clock, actors } = dependencies;
  const results = makePulseResultsRepository(db);
  const pulse = makePulseQuery(db);
  const tallies = makeTallyUsecase(dependencies);

  async function openView(actor: Actor, { week, userId, questionId, ...filter }: PulseFilter): Promise<View> {
    if (actor.role === "observer") throw new Refusal("forbidden", t("pulseResults.notForObservers"));
    const found = userId && (await actors.find(actor.companyId, userId));
    const person = userId && orNotFound(found && canSeeMeasures(actor, found) && found);
    const teamId = person ? (person.homeTeamId ?? undefined) : filter.teamId;
    const scope = scopeOf(actor, teamId);

    const askingTeamIds = [filter.teamId ?? [], (person ?? actor).teams.map((seat) => seat.teamId)].flat();
    const questions = await results.listQuestions(
      actor.companyId,
      askingTeamIds.filter((id) => canSeeTeam(actor, id)),
    );
    const question = orNotFound(
      questions.find(({ id, isHappiness }) => (questionId ? id === questionId : isHappiness)),
    );
    await tallies.catchUp(actor.companyId);
    return { week: week ?? weekAt(clock.now(), actor.timezone), person, teamId, scope, question, questions };
  }

  async function readAverages(actor: Actor, { week, teamId, scope, question }: View): Promise<Averages> {
    const { companyId, tree } = actor;
    const weeks = trendUpTo(week);
    if (question.teamId) {
      const totals = await results.listTeamTotals(actor, question.id, question.teamId, weeks);
      const trend = toTrend(week, totals, ([row]) =>
        pulseAverage(row ?? { answers: 0, stars: 0 }, row?.seesEveryAnswer ?? false),
      );
      return { trend, teams: [], teamCount: 0 };
    }
    const [showAverage, byWeek, starsIn] = await Promise.all([
      pulse.averagesFor(actor, scope, weeks),
      pulse.listByWeek(companyId, question.id, scope, weeks),
      pulse.listByTeam({ companyId, weekStart: week }, question.id, scope).then(indexByScope),
    ]);
    const averageOf = (id: TeamId) => showAverage(starsIn(tree.subtree(id)), tree.subtree(id), week);
    return {
      trend: toTrend(week, byWeek, (rows, weekStart) => showAverage(rows, null, weekStart)),
      ...compareTeams(actor, { teamId, week }, averageOf, (team) => team.average),
    };
  }

  return {
    async read(actor: Actor, filter: PulseFilter): Promise<PulseResults> {
      const view = await openView(actor, filter);
      const { question, questions, person, teamId } = view;
      return {
        question: showQuestion(actor, question),
        questions: questions.map((each) => showQuestion(actor, each)),
        person: person ? toPerson(person) : null,
        team: nameTeam(actor, question.teamId ?? teamId),
        ...(await readAverages(actor, view)),
      };
    },

    async listPeople(actor: Actor, { cursor, ...filter }: PulsePeopleFilter): Promise<Page<PersonAnswers>> {
      const { week, scope, question } = await openView(actor, filter);
      const asked = { userId: filter.userId, question, scope, weeks: trendUpTo(week) };
      return toPage(await results.listPeople(actor, asked, cursor), ({ person }) => person);
    },
  };
}

export type PulseResultsUsecase = ReturnType<typeof makePulseResultsUsecase>;
