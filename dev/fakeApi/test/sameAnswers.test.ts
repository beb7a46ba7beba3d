import { randomUUID } from "node:crypto";

import { listAt, postCheckIn, QUARTER } from "@quarterbeat/backend/feature/goal/test/goals";
import { ok, outcome } from "@quarterbeat/backend/test/support/client";
import { PASSWORD } from "@quarterbeat/backend/test/support/people";
import { serverForTests } from "@quarterbeat/backend/test/support/serverForTests";
import { NEXT_WEEK, START, THIS_WEEK } from "@quarterbeat/backend/test/support/testServer";
import { signedInSchema } from "@quarterbeat/contract/auth";
import { IDEMPOTENCY_HEADER } from "@quarterbeat/contract/http";
import { keyResultSchema } from "@quarterbeat/contract/keyResult";
import { kpiSchema } from "@quarterbeat/contract/kpi";
import { personWeekSchema } from "@quarterbeat/contract/week";
import { addTime, DAY, HOUR } from "@quarterbeat/domain/time/instant";
import { describe, expect, test } from "vitest";

import { fakeTarget, realTarget } from "./targets";

const server = serverForTests();
const newKey = () => ({ [IDEMPOTENCY_HEADER]: randomUUID() });
const afterDays = (days) => server.clock.set(addTime(START, days * DAY));
const EARLIER = addTime(START, -HOUR);

describe.each([
  ["the server", realTarget],
  ["the fake", fakeTarget],
])("%s", (_name, makeTarget) => {
  test("signs in with the right password only, and signs out for good", async () => {
    const { mina, nobody } = await makeTarget(server);
    const signIn = (password) => nobody.post("/auth/sign-in", { email: mina.email, password });
    expect(await outcome(signIn("a guess"))).toBe("401 wrong_password");
    expect(signedInSchema.parse(await ok(signIn(PASSWORD))).memberships).toMatchObject([
      { role: "member", can: { write: true, readTeamReport: false } },
    ]);
    await ok(mina.account.post("/auth/sign-out"));
    expect(await outcome(mina.account.get("/me"))).toBe("401 unauthenticated");
  });

  test("carries a plan over, and lists it under Progress in the week that finishes it", async () => {
    const { mina } = await makeTarget(server);
    const { id } = await mina.addItem("plans", "Draft #Launch plan", { dueDate: THIS_WEEK });
    afterDays(7);
    await ok(mina.post(`/items/${id}/finish`, { weekStart: NEXT_WEEK }));
    expect(personWeekSchema.parse(await mina.week(THIS_WEEK))).toMatchObject({
      report: { state: "late" },
      items: [{ categoryName: "Plans", status: "open", tags: ["launch"], can: { edit: true, move: false } }],
      measures: { completionRatio: 0, overdue: 1 },
    });
    expect(await mina.week()).toMatchObject({
      items: [{ id, categoryName: "Progress", status: "done" }],
      measures: { completionRatio: 1, overdue: 0 },
    });
  });

  test("merges edits field by field, and lets no replay undo a later one or a deletion", async () => {
    const { mina } = await makeTarget(server);
    const { id, categoryId } = await mina.addItem("plans", "First");
    const key = newKey();
    await ok(mina.patch(`/items/${id}`, { text: "Second" }, key));
    await ok(mina.patch(`/items/${id}`, { dueDate: NEXT_WEEK }));
    await ok(mina.patch(`/items/${id}`, { text: "Third" }));
    await ok(mina.patch(`/items/${id}`, { text: "Second" }, key));
    expect(await ok(mina.get(`/items/${id}`))).toMatchObject({ text: "Third", dueDate: NEXT_WEEK });

    await ok(mina.delete(`/items/${id}`));
    expect(await outcome(mina.post("/items", { id, categoryId, weekStart: THIS_WEEK, text: "First" }))).toBe(
      "200",
    );
    expect(await outcome(mina.patch(`/items/${id}`, { text: "Fourth" }))).toBe("404 not_found");
    expect((await mina.week()).items).toEqual([]);
    expect(await ok(mina.post(`/items/${id}/restore`))).toMatchObject({ text: "Third" });
  });

  test("refuses bad input, a colleague's item and a locked week", async () => {
    const { mina, jonas } = await makeTarget(server);
    const { id, categoryId } = await mina.addItem("plans", "Mine");
    const item = { id, categoryId, weekStart: THIS_WEEK, text: "Again" };
    expect(await outcome(mina.patch(`/items/${id}`, { text: "x".repeat(501) }))).toBe("400 invalid_input");
    expect(await outcome(jonas.patch(`/items/${id}`, { text: "His" }))).toBe("403 forbidden");
    expect(await outcome(jonas.post("/items", item))).toBe("409 id_taken");
    afterDays(14);
    expect(await outcome(mina.post("/items", { ...item, id: randomUUID() }))).toBe("409 week_locked");
    expect(await outcome(mina.patch(`/items/${id}`, { text: "Late" }))).toBe("409 week_locked");
    expect(await outcome(mina.patch(`/items/${id}`, { dueDate: "2027-03-10" }))).toBe("200");
  });

  test("counts the pulse and Submit from the time of the tap", async () => {
    const { mina, jonas } = await makeTarget(server);
    const pulse = `/weeks/${THIS_WEEK}/pulse/${(await mina.week()).pulse[0].questionId}`;
    expect(await outcome(mina.put(pulse, { stars: 6 }))).toBe("400 invalid_input");
    expect(await outcome(mina.post(`/weeks/${NEXT_WEEK}/submit`, {}))).toBe("409 week_locked");
    afterDays(5);
    expect(await outcome(mina.put(pulse, { stars: 4 }))).toBe("409 week_locked");
    await ok(mina.put(pulse, { stars: 4, at: START }));
    await ok(mina.put(pulse, { stars: 2, at: EARLIER }));
    await ok(mina.post(`/weeks/${THIS_WEEK}/submit`, { at: START }));

    expect(await mina.week(THIS_WEEK)).toMatchObject({
      report: { state: "submitted" },
      pulse: [{ stars: 4, team: { average: null } }],
    });
    expect(await jonas.week(THIS_WEEK, mina)).toMatchObject({ pulse: [], measures: null });
    expect(await jonas.submit(THIS_WEEK)).toMatchObject({ state: "late" });
  });

  test("takes the latest check-in, not the last to arrive, and only from its owner", async () => {
    const { mina, jonas, addKeyResult } = await makeTarget(server);
    const keyResult = { id: randomUUID(), title: "Customers", startValue: 0, targetValue: 200 };
    await addKeyResult(keyResult);
    const { id } = await ok(postCheckIn(mina, keyResult, 50));
    expect(await outcome(postCheckIn(mina, keyResult, 50, { id }))).toBe("200");
    expect(await outcome(postCheckIn(mina, keyResult, 20, { at: EARLIER }))).toBe("201");
    expect(await outcome(postCheckIn(jonas, keyResult, 90))).toBe("403 forbidden");
    const listed = await listAt(mina, `/key-results?quarter=${QUARTER}&ownerId=${mina.id}`);
    expect(keyResultSchema.array().parse(listed)).toMatchObject([{ progress: 0.25, pace: "off_track" }]);
  });

  test("keeps the KPI value that was typed last, and shows it red below the threshold", async () => {
    const { mina, addKpi } = await makeTarget(server);
    const id = randomUUID();
    await addKpi({ id, name: "Demos", target: 15, threshold: 10, direction: "up" });
    await ok(mina.put(`/kpis/${id}/values/${THIS_WEEK}`, { value: 8 }));
    await ok(mina.put(`/kpis/${id}/values/${THIS_WEEK}`, { value: 12, at: EARLIER }));
    const listed = await listAt(mina, `/kpis?userId=${mina.id}`);
    expect(kpiSchema.array().parse(listed)).toMatchObject([{ latestValue: 8, underperforming: true }]);
  });
});
