import { randomUUID } from "node:crypto";

import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { THIS_WEEK } from "../../../test/support/testServer";

const server = serverForTests();

/** Three members answer their team's question with 1, 4 and 4 stars. A week later the first changes team. */
async function createAnswersAndMoveMember(visibility) {
  const company = await createCompany(server);
  const { admin, firstTeamId } = company;
  const { id: teamId } = await company.addTeam("Legal", { visibility });
  const questionId = randomUUID();
  await ok(
    admin.post("/questions", { id: questionId, teamId, text: "How is your workload?", kind: "stars" }),
  );
  const members = [];
  for (const stars of [1, 4, 4]) {
    const member = await company.addPerson("Mina", { teamId });
    await ok(member.put(`/weeks/${THIS_WEEK}/pulse/${questionId}`, { stars }));
    members.push(member);
  }
  const [movedMember, remainingMember] = members;
  server.clock.advance(7 * DAY);
  await ok(admin.patch(`/members/${movedMember.id}`, { teams: [{ teamId: firstTeamId, role: "member" }] }));

  const findOwnEntry = async (member) =>
    (await member.week(THIS_WEEK)).pulse.find((entry) => entry.questionId === questionId);
  return { movedMember, remainingMember, findOwnEntry };
}

test("a past week keeps the answer to a former team's question, which is no longer active", async () => {
  const { movedMember, findOwnEntry } = await createAnswersAndMoveMember("company");
  expect(await findOwnEntry(movedMember)).toMatchObject({ stars: 1, active: false });
});

test("a past week's average still counts someone who has changed team", async () => {
  const { remainingMember, findOwnEntry } = await createAnswersAndMoveMember("company");
  expect(await findOwnEntry(remainingMember)).toMatchObject({ team: { average: 3 } });
});

test("a former member of a private team sees their own answer, but not the team's average", async () => {
  const { movedMember, findOwnEntry } = await createAnswersAndMoveMember("private");
  expect(await findOwnEntry(movedMember)).toMatchObject({ stars: 1, team: { average: null } });
});

test("a manager does not see a member's answer to the question of a private team", async () => {
  const company = await createCompany(server);
  const { admin, firstTeamId } = company;
  const { id: teamId } = await company.addTeam("Legal", { visibility: "private" });
  const manager = await company.addPerson("Jonas", { role: "manager" });
  const member = await company.addPerson("Mina", { teamId });
  await ok(admin.patch(`/members/${member.id}`, { homeTeamId: firstTeamId }));
  const question = await ok(
    admin.post("/questions", { id: randomUUID(), teamId, text: "Deal?", kind: "text" }),
  );
  await ok(member.put(`/weeks/${THIS_WEEK}/pulse/${question.id}`, { answer: "Stalled" }));

  expect((await manager.week(THIS_WEEK, member)).pulse).toMatchObject([{ isHappiness: true }]);
});
