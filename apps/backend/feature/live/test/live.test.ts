import { randomUUID } from "node:crypto";

import { noticesTopic } from "@quarterbeat/contract/notice";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { weekTopic } from "@quarterbeat/contract/week";
import { findFreePort } from "@quarterbeat/dev/ports";
import { addTime, MINUTE } from "@quarterbeat/domain/time/instant";
import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { eq, sql } from "drizzle-orm";
import { Hono } from "hono";
import { expect, onTestFinished, test } from "vitest";

import { WHOLE_COMPANY } from "../../../access/audience";
import { makeBackend } from "../../../backend";
import { SIGNAL_CHANNEL } from "../../../infra/live/signal";
import { COLLEAGUES, createAccessWorld, TEAM_READERS } from "../../../test/support/accessWorld";
import { clientFor, ok } from "../../../test/support/client";
import { createCompany, inCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { comment } from "../../comment/test/feedback";
import { makeReorganise } from "../../company/reorganise";
import { connect, handshake } from "./liveClient";

const server = serverForTests();
const soon = (read) => expect.poll(read, { timeout: 15_000 });
const announce = (...change) => server.backend.dependencies.announce(...change);

/** Signals keep their order, so once this one has reached everyone, no earlier one is still on its way. */
async function flush(company, apps) {
  await announce(company.id, ["marker"], WHOLE_COMPANY);
  for (const app of apps) await soon(app.changes).toContain("marker");
}

async function reorganise({ admin }, change) {
  const { dependencies } = server.backend;
  await makeReorganise(dependencies)(await dependencies.actors.find(admin.companyId, admin.id), change);
}

async function startSecondProcess() {
  const { settings, clock, logger, dns } = server.backend.dependencies;
  const PORT = await findFreePort();
  // The first process already listens on INBOUND_SMTP_PORT.
  const secondSettings = { ...settings, PORT, INBOUND_SMTP_PORT: await findFreePort() };
  const backend = makeBackend({ settings: secondSettings, clock, logger, dns }, new Hono());
  await backend.listen();
  return { url: `http://127.0.0.1:${PORT}`, stop: backend.stop };
}

test("a change reaches just those who may see it, and carries none of its words", async () => {
  const world = await createAccessWorld(server);
  const topic = weekTopic(world.owner.id);
  const apps = await Promise.all(
    COLLEAGUES.map((name) => connect(server.url, world[name], [topic, "marker"])),
  );
  const elsewhere = await createCompany(server);
  const stranger = await connect(server.url, elsewhere.admin, [topic, "marker"]);

  await world.owner.addItem("plans", "Secret plan");
  await flush(world.company, apps);
  await flush(elsewhere, [stranger]);

  const told = COLLEAGUES.filter((_name, index) => apps[index].changes().includes(topic));
  expect(new Set(told)).toEqual(new Set(TEAM_READERS));
  expect(stranger.changes()).not.toContain(topic);
  expect(JSON.stringify(apps.map((app) => app.events))).not.toContain("Secret");
});

test("an app hears only of what it has on screen, and of a change just before it began to watch", async () => {
  const company = await createCompany(server);
  const topic = weekTopic(company.admin.id);
  const app = await connect(server.url, company.admin, ["marker"]);
  await company.admin.addItem("plans", "Between the read and the watch");
  await flush(company, [app]);
  expect(app.changes()).not.toContain(topic);

  await app.watch([topic]);
  await soon(app.changes).toContain(topic);
});

test("a write that is rolled back tells nobody", async () => {
  const company = await createCompany(server);
  const app = await connect(server.url, company.admin, ["undone", "marker"]);
  const write = server.backend.dependencies.transaction(async () => {
    await announce(company.id, ["undone"], WHOLE_COMPANY);
    throw new Error("Refused");
  });
  await expect(write).rejects.toThrow("Refused");
  await flush(company, [app]);
  expect(app.changes()).not.toContain("undone");
});

test("a change too large for one notification still arrives", async () => {
  const { id, admin } = await createCompany(server);
  const ids = Array.from({ length: 300 }, () => randomUUID());
  const topics = ids.map(weekTopic);
  const app = await connect(server.url, admin, [topics.at(-1)]);
  await announce(id, topics, { only: [...ids, admin.id] });
  await soon(app.changes).toContain(topics.at(-1));
});

test("someone who leaves a team hears nothing more of it, from the very next write", async () => {
  const world = await createAccessWorld(server);
  const topic = weekTopic(world.owner.id);
  const app = await connect(server.url, world.teammate, [topic, "marker"]);
  await reorganise(world, () =>
    server.db.delete(teamMembers).where(eq(teamMembers.userId, world.teammate.id)),
  );
  await world.owner.addItem("plans", "After they left");
  await flush(world.company, [app]);
  expect(app.changes()).not.toContain(topic);
  await soon(app.changes).toContain(ORGANISATION_TOPIC);
});

test("deactivation ends a person's connections", async () => {
  const company = await createCompany(server);
  const leaver = await company.addPerson("Lee Leaver");
  const app = await connect(server.url, leaver);
  await reorganise(company, () =>
    server.db.update(members).set({ deactivatedAt: server.clock.now() }).where(eq(members.userId, leaver.id)),
  );
  await soon(app.isOpen).toBe(false);
});

test("signing out ends that device's connection and its tickets, and no other's", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const { token } = await ok(
    clientFor(server).post("/auth/sign-in", { email: admin.email, password: PASSWORD }),
  );
  const phone = await connect(server.url, inCompany(server, { ...admin, token }, company.id), ["marker"]);
  const laptop = await connect(server.url, admin);
  const { ticket } = await ok(admin.post("/live-tickets"));

  await ok(admin.account.post("/auth/sign-out"));
  await soon(laptop.isOpen).toBe(false);
  const late = await handshake(server.url, ticket);
  await soon(late.isOpen).toBe(false);
  expect(late.events).toEqual([]);
  await flush(company, [phone]);
});

test("a ticket that was altered or has run out opens nothing", async () => {
  const { admin } = await createCompany(server);
  const { ticket } = await ok(admin.post("/live-tickets"));
  for (const altered of [`x${ticket}`, `${ticket}0`, ticket.split(".")[0], "%C3%A9"])
    expect((await handshake(server.url, altered)).status).toBe(401);
  server.clock.set(addTime(server.clock.now(), 2 * MINUTE));
  expect((await handshake(server.url, ticket)).status).toBe(401);
});

test.each(["not JSON", '{"type":"watch","topics":7}', "x".repeat(300_000)])(
  "a message that makes no sense ends its connection (%#)",
  async (message) => {
    const app = await connect(server.url, (await createCompany(server)).admin);
    app.socket.send(message);
    await soon(app.isOpen).toBe(false);
  },
);

test("a change crosses to another process, whose connections end when it stops", async () => {
  const { admin } = await createCompany(server);
  const second = await startSecondProcess();
  const app = await connect(second.url, admin, [weekTopic(admin.id)]);
  await admin.addItem("plans", "Written on the first");
  await soon(app.changes).toContain(weekTopic(admin.id));
  await second.stop();
  await soon(app.isOpen).toBe(false);
});

test("when the database drops the listener, apps are sent away to catch up, and it listens again", async () => {
  const company = await createCompany(server);
  const before = await connect(server.url, company.admin);
  await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${SIGNAL_CHANNEL}`);
  await soon(before.isOpen).toBe(false);

  let after = before;
  await soon(async () => {
    after = await connect(server.url, company.admin, ["marker"]);
    return after.events[0]?.type;
  }).toBe("ready");
  await flush(company, [after]);
});

test("restoring a comment refreshes the Inbox of the person notified of it", async () => {
  const { admin, addPerson } = await createCompany(server);
  const mina = await addPerson("Mina");
  const { id } = await comment(admin, await mina.addItem("plans", "Hire"), "Which role?");
  await ok(admin.delete(`/comments/${id}`));
  // A new process has no earlier signals to replay to the connection.
  const secondProcess = await startSecondProcess();
  onTestFinished(secondProcess.stop);
  const app = await connect(secondProcess.url, mina, [noticesTopic(mina.id)]);

  await ok(admin.post(`/comments/${id}/restore`));
  await soon(app.changes).toContain(noticesTopic(mina.id));
});
