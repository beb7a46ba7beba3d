import { expect, test } from "vitest";

import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { listAt } from "../../goal/test/goals";

const server = serverForTests();

/** Tomas answers 5 and then 2. The clock ends on the following Monday, 1 March. */
async function createFallInLastWeek() {
  const company = await createCompany(server);
  const tomas = await company.addPerson("Tomas");
  await tomas.answerPulse(5);
  server.clock.set("2027-02-26T10:00:00.000Z");
  await tomas.answerPulse(2);
  server.clock.set("2027-03-01T10:00:00.000Z");
  const listFalls = async (query = "") =>
    (await listAt(company.admin, `/dashboard/attention${query}`)).filter(
      ({ reason }) => reason === "happinessFell",
    );
  return { tomas, listFalls };
}

test("Friday's fall in happiness still needs attention on Monday", async () => {
  const { listFalls } = await createFallInLastWeek();
  expect(await listFalls()).toMatchObject([{ person: { name: "Tomas" }, from: 5, to: 2 }]);
});

test("this week's answer supersedes last week's fall", async () => {
  const { tomas, listFalls } = await createFallInLastWeek();
  await tomas.answerPulse(4);
  expect(await listFalls()).toEqual([]);
});

test("a closed week does not list the fall of the week before it", async () => {
  const { listFalls } = await createFallInLastWeek();
  server.clock.set("2027-03-10T10:00:00.000Z");
  expect(await listFalls("?week=2027-03-01")).toEqual([]);
});
