import { text } from "node:stream/consumers";

import { getTableColumns, getTableName, sql } from "drizzle-orm";
import { beforeAll, expect, test } from "vitest";
import { fromBufferPromise } from "yauzl";

import { ok } from "../../../test/support/client";
import { auditTrail } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { downloadBytes } from "../../import/test/importFile";
import { openThread, say } from "../../oneOnOne/test/threads";
import { encodeZip } from "../companyExport";
import { EXPORTED_TABLES } from "../companyTables";

const EXCLUDED_TABLES = {
  oneOnOnes: ["one_on_ones", "one_on_one_messages"],
  credentials: ["api_tokens", "invite_uses", "mailed_codes", "push_devices", "sessions", "sign_ups"],
  privateToOnePerson: ["inbound_mails", "notice_preferences", "notices", "own_reminder_slots", "pushes"],
  derivedFromOtherData: [
    "feed_entries",
    "item_tallies",
    "person_tallies",
    "pulse_tallies",
    "tag_tallies",
    "stale_tallies",
    "tallied_companies",
    "team_tallies",
    "tracker_issues",
  ],
  serverState: ["idempotency_keys", "job_runners", "rate_limits", "scheduled_mails"],
};

const server = serverForTests();
const files = {};

beforeAll(async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const member = await company.addPerson("Mina");
  await member.addItem("plans", "Ship it #launch");
  await ok(member.delete(`/items/${(await member.addItem("plans", "Deleted text")).id}`));
  await ok(say(member, await ok(openThread(member, admin, member)), "One-on-one text"));
  const otherCompany = await createCompany(server, { founder: { name: "Other founder" } });
  await otherCompany.admin.addItem("plans", "Other company's text");

  const zip = await fromBufferPromise(await downloadBytes(server, admin, "/exports/company"));
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await text(await zip.openReadStreamPromise(entry));
});

test("every table is either in EXPORTED_TABLES or in EXCLUDED_TABLES", async () => {
  const { rows } = await server.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const classified = [
    ...EXPORTED_TABLES.map(({ table }) => getTableName(table)),
    ...Object.values(EXCLUDED_TABLES).flat(),
  ];
  expect(classified.sort()).toEqual(rows.map((row) => row.tablename).sort());
});

test("no exported column is named like a secret", () => {
  const names = EXPORTED_TABLES.flatMap(({ table, omittedColumns = [] }) =>
    Object.values(getTableColumns(table))
      .filter((column) => column.dataType !== "boolean" && !omittedColumns.includes(column))
      .map((column) => column.name),
  );
  expect(names.filter((name) => /hash|token|secret|seed|alias|password/i.test(name))).toEqual([]);
});

test("the archive has each record as a line of JSON", () => {
  expect(JSON.parse(files["data/items.jsonl"])).toMatchObject({ text: "Ship it #launch", tags: ["launch"] });
});

test("the archive has the importable CSV files", () => {
  expect([files["people.csv"], files["okrs.csv"]]).toEqual([
    expect.stringContaining("Mina"),
    expect.stringContaining("Objective"),
  ]);
});

test.each(["One-on-one text", "Deleted text", "Other company's text", "Other founder", "$argon2"])(
  "the archive does not contain %j",
  (excluded) => {
    expect(Object.values(files).join("")).not.toContain(excluded);
  },
);

test("the export is written to the audit log", async () => {
  const { admin } = await createCompany(server);
  await downloadBytes(server, admin, "/exports/company");
  expect((await auditTrail(admin))[0]).toBe(`${admin.name}: Exported the whole company.`);
});

test("an entry that fails ends the archive with its error", async () => {
  async function* generateFailure() {
    yield Buffer.from("partial");
    throw new Error("connection lost");
  }
  await expect(text(encodeZip({ "items.jsonl": generateFailure() }))).rejects.toThrow("connection lost");
});
