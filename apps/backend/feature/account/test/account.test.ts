import { isTimezone } from "@quarterbeat/domain/time/calendar";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { auditTrail, invite, membershipOf } from "../../../test/support/organisation";
import { createAccount, createCompany, inCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();
const deleteAccount = ({ account }, password = PASSWORD) => outcome(account.post("/me/delete", { password }));

async function tablesHolding(words) {
  const { rows } = await server.db.execute(sql`
    select tablename from pg_tables where schemaname = 'public'
    and query_to_xml(format('table %I', tablename), true, false, '')::text ilike ${`%${words}%`}`);
  return rows.map(({ tablename }) => tablename);
}

test("deleting an account erases its name, address and answers everywhere, and its work stays", async () => {
  const { id, admin } = await createCompany(server);
  const zelda = inCompany(server, await createAccount(server, { name: "Zelda" }), id);
  await ok(zelda.account.post("/invites/accept", await invite(admin, { email: zelda.email, name: "Zelda" })));
  await ok(admin.patch(`/members/${zelda.id}`, { role: "admin" }));
  await zelda.addItem("progress", "Shipped");
  await zelda.answerPulse(2);
  await zelda.submit();
  expect(await tablesHolding("zelda")).toContain("users");

  expect(await deleteAccount(zelda, "a guess")).toBe("401 wrong_password");
  expect(await deleteAccount(zelda)).toBe("204");
  expect(await outcome(zelda.account.get("/me"))).toBe("401 unauthenticated");
  expect(await tablesHolding("zelda")).toEqual([]);
  expect(await admin.week(THIS_WEEK, zelda)).toMatchObject({
    items: [{ text: "Shipped", author: { name: "Former member" } }],
    pulse: [{ stars: null }],
  });
  expect(await auditTrail(admin)).toContain("Ada Admin: Made Former member an admin.");
  expect(await outcome(admin.post(`/members/${zelda.id}/restore`, {}))).toBe("404 not_found");
});

test("the last admin of any company with people in it keeps the account, and every other company", async () => {
  const [own, other] = [await createCompany(server), await createCompany(server)];
  await own.addPerson("Mina");
  await ok(own.admin.account.post("/invites/accept", await invite(other.admin)));
  expect(await deleteAccount(own.admin)).toBe("409 last_admin");
  expect(await membershipOf(inCompany(server, own.admin, other.id))).toMatchObject({ role: "member" });
});

test("a company's only person can go, which closes it", async () => {
  const { admin } = await createCompany(server);
  const link = await invite(admin);
  expect(await deleteAccount(admin)).toBe("204");
  expect(await outcome((await createAccount(server)).account.post("/invites/accept", link))).toBe(
    "400 invalid_code",
  );
});

test("the profile takes any listed time zone, and nothing that is not one", async () => {
  const { account } = await createAccount(server);
  const { data } = await ok(account.get("/timezones"));
  expect(data.filter(({ name }) => !isTimezone(name))).toEqual([]);
  const timezone = data.find(({ places }) => places.includes("Mumbai")).name;
  await ok(account.patch("/me", { timezone }));
  expect((await ok(account.get("/me"))).user).toMatchObject({ name: "Ada Admin", timezone: "Asia/Kolkata" });
  expect(await outcome(account.patch("/me", { timezone: "Mars/Olympus" }))).toBe("400 invalid_input");
});
