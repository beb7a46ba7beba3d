import { randomUUID } from "node:crypto";

import { users } from "@quarterbeat/drizzle/accountSchema";
import { members, reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { readAll } from "../../../test/support/pages";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { START, THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

test("pages of people and of items neither skip nor repeat a row", async () => {
  const company = await createCompany(server);
  const { admin, id: companyId, firstTeamId: teamId } = company;
  const extraUsers = range(60).map((index) => ({
    id: randomUUID(),
    name: `Person ${index % 7}`,
    timezone: "UTC",
    createdAt: START,
  }));
  await server.db.insert(users).values(extraUsers);
  const rows = extraUsers.map(({ id }) => ({ companyId, userId: id }));
  await server.db.insert(members).values(
    rows.map((row) => ({
      ...row,
      role: "member",
      homeTeamId: teamId,
      inboundAlias: row.userId,
      joinedAt: START,
    })),
  );
  await server.db
    .insert(reportingSpans)
    .values(rows.map((row) => ({ ...row, teamId, firstWeek: THIS_WEEK })));
  const mina = await company.addPerson("Mina");
  const items = await Promise.all(
    range(54).map((index) => (index % 2 ? admin : mina).addItem("plans", "Plan")),
  );

  for (const order of ["sort=completion&order=asc", "sort=items", "sort=name&order=desc"]) {
    const ids = (await readAll(admin, `/dashboard/people?${order}`)).map(({ person }) => person.id);
    expect(ids.sort()).toEqual([admin, mina, ...extraUsers].map(({ id }) => id).sort());
  }
  const listed = await readAll(admin, "/dashboard/items?measure=plans");
  expect(listed.map(({ item }) => item.id).sort()).toEqual(items.map(({ id }) => id).sort());
});

test("a past week's overdue items are listed after their author changes time zone", async () => {
  const { admin } = await createCompany(server);
  const plan = await admin.addItem("plans", "Ship", { dueDate: "2027-02-18" });
  server.clock.set("2027-03-10T10:00:00.000Z");
  await ok(admin.get("/dashboard"));
  await ok(admin.account.patch("/me", { timezone: "Asia/Tokyo" }));

  const overdue = await readAll(admin, `/dashboard/items?measure=overdue&week=${THIS_WEEK}`);
  expect(overdue).toMatchObject([{ item: { id: plan.id } }]);
});
