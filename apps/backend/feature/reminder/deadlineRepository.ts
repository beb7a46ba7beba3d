import type { ItemId, ProjectId } from "@quarterbeat/domain/ids";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { and, type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import { whereGoalVisible } from "../../query/goalOwner";

type Member = Record<"companyId" | "userId", SQLWrapper | string>;
type Day = SQLWrapper | CalendarDate;

export type Deadlines = {
  items: { id: ItemId; text: string }[];
  projects: { id: ProjectId; name: string }[];
};

/** `isOutstanding` for the items assigned to `userId`. A dropped plan has status "open" and a last week. */
export function whereOutstandingFor(userId: SQLWrapper | string): SQL {
  return sql`${items.userId} = ${userId} and ${items.status} = 'open'
    and (${items.lastWeek} is null or ${items.kind} = 'custom')
    and ${items.deletedAt} is null and not ${items.unassigned}`;
}

function whereItemDue({ companyId, userId }: Member, day: Day): SQL {
  return sql`${items.companyId} = ${companyId} and ${items.dueDate} = ${day} and ${whereOutstandingFor(userId)}`;
}

function whereProjectDue({ companyId, userId }: Member, day: Day): SQL {
  return sql`${projects.companyId} = ${companyId} and ${projects.leadId} = ${userId}
    and ${projects.dueDate} = ${day} and ${projects.status} in ('active', 'planned')`;
}

export function whereAnythingDue(person: Member, day: Day): SQL {
  return sql`(exists (select from ${items} where ${whereItemDue(person, day)})
    or exists (select from ${projects} where ${whereProjectDue(person, day)}))`;
}

export function makeDeadlineRepository(db: Database) {
  return {
    /** A person's own open items that are due on a day, and the projects that they run. */
    async list(person: Actor, day: CalendarDate): Promise<Deadlines> {
      return {
        items: await db
          .select({ id: items.id, text: items.text })
          .from(items)
          .where(whereItemDue(person, day))
          .orderBy(items.createdAt, items.id),
        projects: await db
          .select({ id: projects.id, name: projects.name })
          .from(projects)
          .where(and(whereProjectDue(person, day), whereGoalVisible(person, projects)))
          .orderBy(projects.createdAt, projects.id),
      };
    },
  };
}
