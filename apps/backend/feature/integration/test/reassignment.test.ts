import { DAY, MINUTE } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";
import { connect, linesOf, openSite } from "./trackers";

const server = serverForTests();

const assignTo = ({ id, name, email }) => ({ assignees: [{ id, name, email }] });

/** Ann applies `move` to her imported plan. After `delayMs` the open issue is reassigned to Bob. */
async function reassignAfterMove(move, delayMs) {
  const { admin, addPerson } = await createCompany(server);
  const [ann, bob] = [await addPerson("Ann Lee"), await addPerson("Bob Marsh")];
  const site = await openSite(server);
  const issue = site.open("Review the API", assignTo(ann));
  const integration = await connect(server, admin, site);
  await integration.sync();
  const [item] = (await ann.week()).items;
  await ok(ann.post(`/items/${item.id}/${move}`, { weekStart: THIS_WEEK }));

  server.clock.advance(delayMs);
  site.change(issue, assignTo(bob));
  await integration.sync();
  return { ann, bob };
}

test.each([
  ["drop", MINUTE],
  ["finish", MINUTE],
  ["drop", 7 * DAY],
])(
  "after a %s by its previous assignee, an open issue is a plan for the next (%i ms)",
  async (move, delayMs) => {
    const { bob } = await reassignAfterMove(move, delayMs);
    expect(await linesOf(bob)).toEqual(["plan: Review the API"]);
  },
);

test("the previous assignee of an open issue keeps the plan that they finished", async () => {
  const { ann } = await reassignAfterMove("finish", MINUTE);
  expect(await linesOf(ann)).toEqual(["done: Review the API"]);
});
