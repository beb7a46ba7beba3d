import type { Shortlist } from "@quarterbeat/contract/weeklyReport";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { and, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { type PlacementColumns, whereTeamVisible, whereVisible } from "../../access/audience";
import { type Scope, whereInScope } from "../../query/talliedWeek";

/** One week of the company or of some of its teams, as far as one reader can see it. */
export type ReportScope = { reader: Actor; week: WeekStart; teamIds: Scope };

export function whereWrittenIn({ reader, teamIds }: ReportScope, record: PlacementColumns): SQL | undefined {
  return and(whereInScope(record.teamId, teamIds), whereVisible(reader, record));
}

export function whereTeamIn({ reader, teamIds }: ReportScope, teamId: SQLWrapper): SQL | undefined {
  return and(whereInScope(teamId, teamIds), whereTeamVisible(reader, teamId));
}

/** Takes the rows of a query limited to `most + 1`; the extra row only shows that there are more. */
export function toShortlist<Row>(rows: Row[], most: number): Shortlist<Row> {
  return { shown: rows.slice(0, most), total: rows.length > most ? null : rows.length };
}
