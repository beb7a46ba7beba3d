import { startPushRelay } from "@quarterbeat/dev/push/pushRelay";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import { sql } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";

import { clientFor, ok, outcome } from "../../../test/support/client";
import { createCompany, inCompany, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { connect } from "../../live/test/liveClient";
import { makeSendPush } from "../sendPush";
import { newPhone, registerPhone } from "./registerPhone";

const relay = await startPushRelay();
afterAll(() => relay.stop());
const server = serverForTests({ env: { PUSH_RELAY_URL: relay.url } });

async function onAnotherDevice(person) {
  const { token } = await ok(
    clientFor(server).post("/auth/sign-in", { email: person.email, password: PASSWORD }),
  );
  return inCompany(server, { ...person, token, account: clientFor(server, token) }, person.companyId);
}

async function notify(person, contents = [{}]) {
  const push = { userId: person.id, companyId: person.companyId, title: "Hello", body: "", path: "/inbox" };
  await makeSendPush(server.backend.dependencies)(contents.map((content) => ({ ...push, ...content })));
  await server.runJobs();
}

test("a push reaches each of a person's phones, with a link into its company", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const iphone = await registerPhone(admin);
  const android = await registerPhone(await onAnotherDevice(admin), newPhone("android"));
  const colleagues = await registerPhone(await company.addPerson("Mina"));

  await ok(admin.post("/test-push"));
  await server.runJobs();
  const sent = [{ title: "Notifications work", path: `/settings/notifications?company=${company.id}` }];
  expect([iphone, android, colleagues].map(relay.pushesTo)).toMatchObject([sent, sent, []]);
});

test("a phone's pushes end when it signs out, or when someone else signs in on it", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const shared = newPhone();
  const tablet = await onAnotherDevice(admin);
  const tokens = [await registerPhone(admin, shared), await registerPhone(tablet)];
  await ok(tablet.account.post("/auth/sign-out"));
  await registerPhone(await company.addPerson("Mina"), shared);
  await notify(admin);
  expect(tokens.map(relay.pushesTo)).toEqual([[], []]);
});

test.each(["ios", "android"])("a token that the relay reports dead is forgotten (%s)", async (platform) => {
  const { admin } = await createCompany(server);
  const phone = await registerPhone(admin, newPhone(platform));
  relay.deadTokens.add(phone);
  await notify(admin);
  relay.deadTokens.delete(phone);
  await notify(admin);
  expect(relay.pushesTo(phone)).toEqual([]);
});

test("a push waits out a relay that is down", async () => {
  const { admin } = await createCompany(server);
  const phone = await registerPhone(admin);
  const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
  relay.switches.down = true;
  await notify(admin);
  relay.switches.down = false;
  log.mockRestore();

  await vi.waitFor(async () => {
    await server.db.execute(sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`);
    await server.runJobs();
    expect(relay.pushesTo(phone)).toHaveLength(1);
  }, 15_000);
});

test("many pushes and long words stay within what the relay and the phones take", async () => {
  const { admin } = await createCompany(server);
  const phone = await registerPhone(admin);
  await notify(admin, Array(150).fill({ title: "🎉".repeat(200), body: "🎉".repeat(4000) }));
  expect(relay.pushesTo(phone)).toHaveLength(150);
  expect(Buffer.byteLength(JSON.stringify(relay.pushesTo(phone)[0]))).toBeLessThan(3500);
});

test("an open app hears of a push by its id, and shows it unless the relay brings it there", async () => {
  const { admin } = await createCompany(server);
  await registerPhone(admin);
  const browser = await onAnotherDevice(admin);
  const { events } = await connect(server.url, browser);
  await notify(admin, [{ body: "A question for you" }]);

  const event = await vi.waitUntil(() => events.find(({ type }) => type === "pushed"), 15_000);
  expect(Object.keys(event)).toEqual(["type", "id"]);
  const read = (device) => device.account.get(`/me/pushes/${event.id}`);
  expect(await ok(read(browser))).toMatchObject({ body: "A question for you", isRelayed: false });
  expect(await ok(read(admin))).toMatchObject({ isRelayed: true });

  server.clock.set(addTime(server.clock.now(), 2 * DAY));
  await server.backend.jobs.find(({ name }) => name === "removeOldPushes").run({});
  expect(await outcome(read(browser))).toBe("404 not_found");
});
