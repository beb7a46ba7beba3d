import { randomUUID } from "node:crypto";

import { createMigratedDatabase, dropDatabase } from "@quarterbeat/dev/postgres";

/** Migrates once for a whole run. Each test server gets a copy of the result. */
export default async function createTemplate() {
  const name = `quarterbeat_template_${randomUUID().slice(0, 8)}`;
  await createMigratedDatabase(name);
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
