import { pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** When each process that works on jobs was last alive, by the database's clock. */
export const jobRunners = pgTable("job_runners", { id: text().primaryKey(), seenAt: instant().notNull() });
