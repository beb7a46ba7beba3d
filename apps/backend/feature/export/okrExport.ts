import type { OkrExportFilter } from "@quarterbeat/contract/export";
import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import { OKR_HEADINGS, type OkrSheetColumn } from "@quarterbeat/domain/import/columns";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { t } from "@quarterbeat/i18n";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { groupBy, mapValues, pick } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { goalPlacement } from "../../access/audience";
import { canSeeTeam } from "../../access/teams";
import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { type CsvValue, encodeCsv } from "../../infra/spreadsheet/csvWriter";
import { whereGoalVisible, whereGoalWithin } from "../../query/goalOwner";
import { measuredProgress } from "../../query/objectiveProgress";
import { selectObjectiveLink } from "../../query/objectiveQuery";
import { selectPendingOwnerName } from "../../query/pendingOwner";
import { getTeamPath } from "../../query/teamPath";
import { readInBatches } from "./readInBatches";

type OkrRecord = Partial<Record<OkrSheetColumn | "objectiveProgress" | "keyResultProgress", CsvValue>>;

/** Only admins see addresses; others get the name. The query must join the owner's row of `users`. */
function selectOwnerCell(actor: Actor, goal: typeof objectives | typeof keyResults): SQL<string | null> {
  return actor.role === "admin"
    ? sql`coalesce(${goal.pendingOwnerEmail}, ${users.email}, ${users.name})`
    : sql`coalesce(${selectPendingOwnerName(goal)}, ${users.name})`;
}

/** Parents precede their children, because a parent has the same quarter and a higher level. */
function readObjectives(db: Database, actor: Actor, { quarter, teamId }: OkrExportFilter, week: WeekStart) {
  const whereExported = and(
    whereGoalVisible(actor, objectives),
    quarter ? eq(objectives.quarter, quarter) : undefined,
    teamId && whereGoalWithin(actor, objectives, teamId, week),
  );
  const levelIndex = sql`array_position(${sql.param(GOAL_LEVELS)}::text[], ${objectives.level})`;
  const keyColumns = [objectives.quarter, levelIndex, objectives.createdAt, objectives.id];

  return readInBatches(keyColumns, ({ key, whereAfter, order, limit }) =>
    db
      .select({
        ...pick(getTableColumns(objectives), ["id", "quarter", "level", "title", "closedAt", "closingNote"]),
        key,
        placement: goalPlacement(objectives),
        owner: selectOwnerCell(actor, objectives),
        parent: selectObjectiveLink(actor, objectives.parentId),
        progress: measuredProgress(),
      })
      .from(objectives)
      .leftJoin(users, eq(users.id, objectives.userId))
      .where(and(whereExported, whereAfter))
      .orderBy(order)
      .limit(limit),
  );
}

async function groupKeyResults(
  db: Database,
  actor: Actor,
  objectiveIds: ObjectiveId[],
): Promise<Partial<Record<ObjectiveId, OkrRecord[]>>> {
  const rows = await db
    .select({
      ...pick(getTableColumns(keyResults), ["objectiveId", "unit", "direction", "call"]),
      keyResult: keyResults.title,
      keyResultOwner: selectOwnerCell(actor, keyResults),
      start: keyResults.startValue,
      target: keyResults.targetValue,
      current: keyResults.currentValue,
      keyResultProgress: keyResults.progress,
    })
    .from(keyResults)
    .innerJoin(users, eq(users.id, keyResults.ownerId))
    .where(isAnyOf(keyResults.objectiveId, objectiveIds))
    .orderBy(keyResults.createdAt, keyResults.id);
  // The direction has no effect unless the target equals the start.
  const records = rows.map((row) => ({ ...row, direction: row.start === row.target ? row.direction : null }));
  return groupBy(records, (record) => record.objectiveId);
}

/** Writes the OKR import's own columns, one row for each key result, followed by progress. */
export function encodeOkrs(
  db: Database,
  actor: Actor,
  filter: OkrExportFilter,
  week: WeekStart,
): AsyncGenerator<Buffer> {
  const references = new Map<ObjectiveId, string>();

  async function* generateRecords(): AsyncGenerator<OkrRecord[]> {
    for await (const rows of readObjectives(db, actor, filter, week)) {
      const keyResultsByObjective = await groupKeyResults(
        db,
        actor,
        rows.map((row) => row.id),
      );
      for (const { id } of rows) references.set(id, `O${references.size + 1}`);
      yield rows.flatMap(({ id, parent, placement: { teamId, writtenInPrivate }, ...row }) => {
        const objective: OkrRecord = {
          ...pick(row, ["quarter", "level", "owner", "closingNote"]),
          team: teamId && canSeeTeam(actor, teamId) ? getTeamPath(actor, teamId) : null,
          visibility: writtenInPrivate ? "private" : teamId && actor.tree.get(teamId)?.visibility,
          objective: row.title,
          parent: parent?.title,
          closed: row.closedAt && "yes",
          reference: references.get(id),
          parentReference: parent && references.get(parent.id),
          objectiveProgress: row.progress,
        };
        return keyResultsByObjective[id]?.map((keyResult) => ({ ...objective, ...keyResult })) ?? objective;
      });
    }
  }

  const headings = {
    ...mapValues(OKR_HEADINGS, ([heading]) => heading),
    ...t("export.headings.okrs", { returnObjects: true }),
  };
  return encodeCsv(headings, generateRecords());
}
