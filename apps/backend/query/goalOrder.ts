import { instantSchema } from "@quarterbeat/contract/fields";
import { GOAL_LEVELS } from "@quarterbeat/domain/goal/levels";
import { uuidSchema } from "@quarterbeat/domain/ids";
import { rankAmong } from "@quarterbeat/drizzle/columns";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { z } from "zod";

import { readCursor } from "../lib/paging";

type Listed = Record<"createdAt" | "id", SQLWrapper>;

/** `whereAfter` takes the cursor of a row's `[group, createdAt, id]`. */
type Order = { columns: SQL; whereAfter(cursor: string | undefined): SQL | undefined };

/** One group after another, in the order given, and in each the oldest first. */
export function inGroups(group: SQLWrapper, groups: readonly string[], { createdAt, id }: Listed): Order {
  const cursorSchema = z.tuple([z.enum(groups), instantSchema, uuidSchema]);
  const columns = sql`${rankAmong(groups, group)}, ${createdAt}, ${id}`;
  return {
    columns,
    whereAfter(cursor) {
      const last = readCursor(cursor, cursorSchema);
      return last && sql`(${columns}) > (${groups.indexOf(last[0]) + 1}, ${last[1]}, ${last[2]})`;
    },
  };
}

/** The company's first, then teams', then people's. */
export function byLevel(goal: Listed & { level: SQLWrapper }, listed: Listed = goal): Order {
  return inGroups(goal.level, GOAL_LEVELS, listed);
}
