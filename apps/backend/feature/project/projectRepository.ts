import type { ProjectId } from "@quarterbeat/domain/ids";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { eq, getTableColumns } from "drizzle-orm";

import type { GoalOwner } from "../../access/goals";
import type { Database } from "../../infra/database/database";
import { selectOwner } from "../../query/goalOwner";

export type StoredProject = typeof projects.$inferSelect & { goal: GoalOwner };

export function makeProjectRepository(db: Database) {
  return {
    /** From any company. Holds the row until the transaction ends. */
    async lock(id: ProjectId): Promise<StoredProject | undefined> {
      const [project] = await db
        .select({ ...getTableColumns(projects), goal: selectOwner(projects) })
        .from(projects)
        .where(eq(projects.id, id))
        .for("no key update");
      return project;
    },

    /** False where its id is taken. */
    async add({ goal, ...project }: StoredProject): Promise<boolean> {
      return (await db.insert(projects).values(project).onConflictDoNothing()).rowCount === 1;
    },

    async save({ id, goal, ...project }: StoredProject): Promise<void> {
      await db.update(projects).set(project).where(eq(projects.id, id));
    },

    async remove(id: ProjectId): Promise<void> {
      await db.delete(projects).where(eq(projects.id, id));
    },
  };
}
