import type { WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import type { TeamId } from "@quarterbeat/domain/ids";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";

import { abilitiesOf } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { makeGoalFacts } from "../../query/goalFacts";
import { compareTeams } from "../../query/sideBySide";
import { scopeOf } from "../../query/talliedWeek";
import { makeTallyUsecase } from "../tally/tallyUsecase";
import { makeReadHealthSummary } from "./healthSummary";
import { makeHighlightRepository } from "./highlightRepository";
import { MOST_PEOPLE, makePersonsWeekRepository } from "./personsWeekRepository";
import { type ReportScope, toShortlist } from "./reportScope";
import { readTotals } from "./teamTotals";

const MOST_OBJECTIVES = 12;
const NONE = { shown: [], total: 0 };

/** A week of a team with its sub-teams, or of the company, as the reader may see it. Not in a transaction. */
export type CompileReport = (reader: Actor, week: WeekStart, teamId?: TeamId) => Promise<WeeklyReport>;

export function makeCompileReport(dependencies: Dependencies): CompileReport {
  const { db, clock } = dependencies;
  const tallies = makeTallyUsecase(dependencies);
  const goals = makeGoalFacts(dependencies);
  const readHealthSummary = makeReadHealthSummary(dependencies);
  const highlights = makeHighlightRepository(db);
  const personsWeeks = makePersonsWeekRepository(db);

  async function readWork(
    scope: ReportScope,
    teamId?: TeamId,
  ): Promise<Pick<WeeklyReport, "totals" | "teams" | "people">> {
    const totalsOf = await readTotals(db, scope);
    const totals = totalsOf(null);
    if (totals.expected <= MOST_PEOPLE)
      return { totals, teams: NONE, people: await personsWeeks.list(scope, clock.now()) };
    // A team's own people are in none of its sub-teams' reports, so they stay.
    const people = teamId ? await personsWeeks.list({ ...scope, teamIds: [teamId] }, clock.now()) : NONE;
    const { reader, week } = scope;
    const { teams, teamCount } = compareTeams(
      reader,
      { teamId, week },
      (id) => totalsOf(reader.tree.subtree(id)),
      ({ problems }) => -problems,
    );
    return { totals, teams: { shown: teams, total: teamCount }, people };
  }

  return async (reader, week, teamId) => {
    const scope = { reader, week, teamIds: scopeOf(reader, teamId) };
    const currentWeek = weekAt(clock.now(), reader.timezone);
    await tallies.catchUp(reader.companyId);
    const [work, health, objectives, problems, kpis, upvotes, missing] = await Promise.all([
      readWork(scope, teamId),
      abilitiesOf(reader).readDashboard ? readHealthSummary(scope) : null,
      goals.listMovement(
        reader,
        scope,
        teamId ? ["team", "person"] : ["company", "team"],
        MOST_OBJECTIVES + 1,
      ),
      highlights.listProblems(scope),
      highlights.listKpis(scope),
      highlights.listUpvotes(scope),
      highlights.listMissing(scope),
    ]);
    const { expected, submitted } = work.totals;
    return {
      weekStart: week,
      currentWeek,
      teamId: teamId ?? null,
      name: (teamId && reader.tree.get(teamId)?.name) ?? reader.companyName,
      ...work,
      health,
      problems: { shown: problems, total: Math.max(work.totals.problems, problems.length) },
      objectives: toShortlist(objectives, MOST_OBJECTIVES),
      kpis,
      upvotes,
      missing: week > currentWeek ? NONE : { shown: missing, total: expected - submitted },
    };
  };
}
