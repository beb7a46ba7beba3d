import { scoreHealth } from "@quarterbeat/domain/health/health";
import { DEFAULT_HEALTH_WEIGHTS } from "@quarterbeat/domain/health/weights";
import { dueDateIn, lifeIn, sectionOf, showsIn } from "@quarterbeat/domain/item/item";
import { measureWeek } from "@quarterbeat/domain/item/measures";
import { pulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { toReport } from "@quarterbeat/domain/report/report";
import { dateAt } from "@quarterbeat/domain/time/calendar";
import { weekOf } from "@quarterbeat/domain/time/week";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { awayWeeks, members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { answers, submissions } from "@quarterbeat/drizzle/weekSchema";
import { eq } from "drizzle-orm";
import { countBy, sortBy, sumBy } from "es-toolkit";

import { canSee } from "../../../access/audience";
import { canSeeMeasures } from "../../../access/people";
import { weekPlacement } from "../../../access/weeks";

/** What the dashboard of a company without goals must say, from its rows and the domain's rules alone. */
export async function byTheRules(server, companyId) {
  const rowsOf = (table) => server.db.select().from(table).where(eq(table.companyId, companyId));
  const [allItems, spans, away, given, submitted, roster] = await Promise.all(
    [items, reportingSpans, awayWeeks, answers, submissions, members].map(rowsOf),
  );
  const everyone = await Promise.all(
    roster.map(({ userId }) => server.backend.dependencies.actors.find(companyId, userId)),
  );

  function weekOfPerson(person, week, viewer = undefined) {
    const own = (rows) => rows.filter((row) => row.userId === person.userId);
    const inWeek = (rows) => own(rows).find((row) => row.weekStart === week);
    const today = dateAt(server.clock.now(), person.timezone);
    const [first] = sortBy(own(spans), ["firstWeek"]);
    const span = own(spans).find(
      ({ firstWeek, lastWeek }) => firstWeek <= week && week <= (lastWeek ?? week),
    );
    const isOrphaned = (item) => !span && item.createdAt < week && item.lastWeek !== week;
    const written = own(allItems).filter(
      (item) => !item.deletedAt && !item.unassigned && showsIn(item, week) && !isOrphaned(item),
    );
    const seen = written.filter((item) => !viewer || canSee(viewer, item));
    const wroteBeforeJoining = first?.firstWeek > week && (written.length > 0 || inWeek(given));
    const facts = {
      weekStart: week,
      submittedAt: inWeek(submitted)?.submittedAt ?? null,
      submittedLate: inWeek(submitted)?.late ?? false,
      reporting: Boolean(span),
      away: Boolean(inWeek(away)),
    };
    return {
      person,
      teamId: wroteBeforeJoining ? first.teamId : span?.teamId,
      report: toReport(facts, weekOf(today)),
      happiness: inWeek(given)?.stars ?? null,
      measures: {
        ...measureWeek(
          seen.map((item) => ({ ...item, dueDate: dueDateIn(item, week) })),
          week,
          today,
        ),
        sections: {
          progress: 0,
          plans: 0,
          problems: 0,
          custom: 0,
          ...countBy(seen, (item) => sectionOf(lifeIn(item, week))),
        },
      },
    };
  }

  return (viewerId, week, teamId) => {
    const viewer = everyone.find(({ userId }) => userId === viewerId);
    const isInScope = (row) => row.teamId && (!teamId || viewer.tree.lineage(row.teamId).includes(teamId));
    const rows = everyone.map((person) => weekOfPerson(person, week)).filter(isInScope);
    const total = (name) => sumBy(rows, (row) => row.measures[name]);
    const stars = rows.flatMap((row) => row.happiness ?? []);
    const expected = rows.filter((row) => row.report.expected);
    const facts = {
      objectives: { count: 0, progress: null },
      happiness: pulseAverage(
        { answers: stars.length, stars: sumBy(stars, Number) },
        rows.every((row) => canSeeMeasures(viewer, row.person)),
      ),
      reports: {
        expected: expected.length,
        submitted: expected.filter((row) => row.report.submittedAt).length,
      },
      items: { count: total("itemCount"), open: total("open"), overdue: total("overdue") },
    };
    return {
      dashboard: { ...facts, health: scoreHealth(facts, DEFAULT_HEALTH_WEIGHTS) },
      people: everyone
        .map((person) => weekOfPerson(person, week, viewer))
        .filter(
          (row) =>
            isInScope(row) &&
            canSeeMeasures(viewer, row.person) &&
            canSee(viewer, weekPlacement(row.person, row.teamId)),
        )
        .map(({ person, teamId: id, ...row }) => ({
          ...row,
          person: { id: person.userId, name: person.name },
          team: { id },
        })),
    };
  };
}
