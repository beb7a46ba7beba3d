import { randomUUID } from "node:crypto";

import { DAY } from "@quarterbeat/domain/time/instant";
import { expect, test } from "vitest";

import { ok } from "../../../test/support/client";
import { membershipOf } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { NEXT_WEEK, THIS_WEEK } from "../../../test/support/testServer";
import { sendMail } from "./sendMail";

const server = serverForTests();

const listItemLines = async (person, week) =>
  (await person.week(week)).items.map((item) => `${item.categoryName}: ${item.text}`);

/** Sends `mail` and returns its receipt. */
async function sendReport(person, mail) {
  expect(await sendMail(server, person, mail)).toBe(250);
  await server.runJobs();
  return server.mailsTo(person.email).at(-1);
}

test("a mail fills and submits the week, finishes the plan that it repeats, and gets a receipt", async () => {
  const company = await createCompany(server);
  const team = await company.addTeam("Secret", { visibility: "private" });
  const ann = await company.addPerson("Ann", { teamId: team.id });
  await ok(company.admin.post("/categories", { id: randomUUID(), name: "Ideas & wishes", teamId: team.id }));
  const plan = await ann.addItem("plans", "Draft the #launch plan");
  await ann.addItem("plans", "Call Bob");

  const receipt = await sendReport(ann, {
    text: `- Lost\nPROGRESS:\n- draft the  #launch plan.\n- Fixed <b>it</b>\nplans: Call Bob\n${"x".repeat(501)}\nNext week:\nRest\nideas & wishes\nA #sofa\nProblems: none`,
  });

  const week = await ann.week();
  expect(week.report.state).toBe("submitted");
  expect(week.items).toMatchObject([
    { id: plan.id, status: "done", categoryName: "Progress" },
    { text: "Call Bob", source: "app" },
    { text: "Fixed <b>it</b>", status: "done", source: "email" },
    { text: "Rest", kind: "plans", weekStart: NEXT_WEEK },
    { categoryName: "Ideas & wishes", tags: ["sofa"], audience: { visibility: "private" } },
  ]);
  expect(receipt.subject).toBe("Your report for 15–21 Feb is submitted");
  expect(receipt.html).toContain("Fixed &lt;b&gt;it&lt;/b&gt;");
  expect(receipt.text).toMatch(
    /Call Bob\s+Your report has it already.*at most 500 characters.*Lost\s+It was not under a heading/s,
  );
  expect(receipt.text).toContain(`/week?week=${THIS_WEEK}`);
});

test("the same message twice adds nothing, even at once or after its item was deleted", async () => {
  const { admin } = await createCompany(server);
  const mail = { messageId: "<once@example.test>", text: "Plans:\nOnce" };
  await Promise.all([sendMail(server, admin, mail), sendMail(server, admin, mail)]);
  const { items, report: state } = await admin.week();
  expect([items.length, state.state]).toEqual([1, "draft"]);

  await ok(admin.delete(`/items/${items[0].id}`));
  await sendReport(admin, mail);
  expect(await listItemLines(admin)).toEqual([]);
  expect(server.mailsTo(admin.email)).toHaveLength(1);
});

test("a reply goes to its reminder's week until that locks, and any other mail to this week", async () => {
  const { admin } = await createCompany(server);
  for (let hour = 0; hour < 24 && server.mailsTo(admin.email).length === 0; hour++) {
    server.clock.set(Date.UTC(2027, 1, 19, hour, 1));
    await server.runSchedules();
  }
  const reminder = server.mailsTo(admin.email).at(-1);
  const to = reminder.replyTo.text;
  expect(to).toBe((await membershipOf(admin)).inboundAddress);

  server.clock.advance(3 * DAY);
  await sendReport(admin, {
    to,
    inReplyTo: reminder.messageId,
    html: `Progress:<br>Late<blockquote type="cite">${reminder.html}</blockquote>`,
  });
  await sendReport(admin, {
    to,
    inReplyTo: "<rewritten@relay.test>",
    references: reminder.references,
    text: "Progress: Relayed",
  });
  await sendReport(admin, { text: "Progress: New" });
  expect(await listItemLines(admin, THIS_WEEK)).toEqual(["Progress: Late", "Progress: Relayed"]);
  expect((await admin.week(THIS_WEEK)).report).toMatchObject({
    state: "late",
    submittedAt: expect.any(String),
  });

  server.clock.advance(7 * DAY);
  expect(
    (await sendReport(admin, { to, inReplyTo: reminder.messageId, text: "Progress: Too late" })).text,
  ).toContain("now locked");
  expect(
    [
      await listItemLines(admin, THIS_WEEK),
      await listItemLines(admin, NEXT_WEEK),
      await listItemLines(admin),
    ].map((lines) => lines.length),
  ).toEqual([2, 1, 0]);
});

test("a mail holds 200 items, and one with more or with none is refused in words", async () => {
  const { admin } = await createCompany(server);
  const plans = (count) =>
    ["Plans:", ...Array.from({ length: count }, (_, index) => `${index + 1}. Plan ${index}`)].join("\n");
  expect((await sendReport(admin, { text: plans(201) })).text).toContain("at most 200 items");
  const empty = await sendReport(admin, { text: "I am away until Monday." });
  expect(empty.text).toContain("no heading");
  expect(empty.replyTo).toBeUndefined();
  expect(await listItemLines(admin)).toEqual([]);

  await sendReport(admin, {
    text: plans(200),
    attachments: [{ filename: "more.txt", content: "Plans:\nAttached" }],
  });
  expect(await listItemLines(admin)).toEqual(
    Array.from({ length: 200 }, (_, index) => `Plans: Plan ${index}`),
  );
});

test("common variants of the built-in headings are recognised", async () => {
  const { admin } = await createCompany(server);
  await sendMail(server, admin, { text: "Progress this week:\nOne\nPlan:\nTwo\nBlockers:\nThree" });
  expect(await listItemLines(admin)).toEqual(["Progress: One", "Plans: Two", "Problems: Three"]);
});

test("a custom category takes precedence over a heading variant with its name", async () => {
  const { admin } = await createCompany(server);
  await ok(admin.post("/categories", { id: randomUUID(), name: "Blockers" }));
  await sendMail(server, admin, { text: "Blockers:\nOne" });
  expect(await listItemLines(admin)).toEqual(["Blockers: One"]);
});

test("a Progress line finishes its plan although the mail client curled its apostrophe", async () => {
  const { admin } = await createCompany(server);
  await admin.addItem("plans", "Review Bob's draft");
  await sendMail(server, admin, { text: "Progress:\nReview Bob’s draft" });
  expect(await listItemLines(admin)).toEqual(["Progress: Review Bob's draft"]);
});

test("the receipt names text that was taken for a signature", async () => {
  const { admin } = await createCompany(server);
  const receipt = await sendReport(admin, { text: "Plans:\n- One\n\nHead of Product" });
  expect(receipt.text).toMatch(/Head of Product\s+It follows your last list/);
});
