import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { expect, onTestFinished, test } from "vitest";

import { serverForTests } from "../../../test/support/serverForTests";
import { makeDatabase, openPool } from "../database";
import { bindRows, selectBoundRows } from "../placeholders";

const server = serverForTests();
const notes = pgTable("notes", { text: text(), stars: integer().default(3) });

function openDatabase() {
  const { settings, logger } = server.backend.dependencies;
  const pool = openPool(settings.DATABASE_URL, 1, logger);
  onTestFinished(() => pool.end());
  return makeDatabase(pool);
}

async function insertNotes(rows) {
  const { db } = openDatabase();
  await db.execute("create temporary table notes (text text, stars integer)");
  return db.insert(notes).select(selectBoundRows(notes)).returning().execute(bindRows(rows));
}

test("afterCommit runs its callback after the transaction's work", async () => {
  const { transaction, afterCommit } = openDatabase();
  const steps = [];
  await transaction(async () => {
    await afterCommit(async () => steps.push("callback"));
    steps.push("work");
  });

  expect(steps).toEqual(["work", "callback"]);
});

test("afterCommit drops its callback on a rollback", async () => {
  const { transaction, afterCommit } = openDatabase();
  const steps = [];
  const failingWork = transaction(async () => {
    await afterCommit(async () => steps.push("callback"));
    throw new Error("Roll back");
  });

  await expect(failingWork).rejects.toThrow("Roll back");
  expect(steps).toEqual([]);
});

test("a bound row takes the default of a column that it omits", async () => {
  expect(await insertNotes([{ stars: 5 }, {}])).toMatchObject([{ stars: 5 }, { stars: 3 }]);
});

test("a lone surrogate in a bound row is stored as the replacement character", async () => {
  expect(await insertNotes([{ text: "🎉 \ud83c" }])).toMatchObject([{ text: "🎉 \ufffd" }]);
});
