import { IDEMPOTENCY_HEADER } from "@quarterbeat/contract/http";
import { CATEGORIES } from "@quarterbeat/dev/fakeApi/company";
import { makeFakeApi } from "@quarterbeat/dev/fakeApi/fakeApi";
import { itemIdSchema, newId } from "@quarterbeat/domain/ids";
import "@quarterbeat/domain/test/seed";
import { addDays } from "@quarterbeat/domain/time/calendar";
import fc from "fast-check";

import { makeHeadlessDevice } from "./support/headlessDevice";
import { fetchWeek, THIS_WEEK } from "./support/otherDevice";

const devices = [makeHeadlessDevice(), makeHeadlessDevice()];

/** Each kind of write: its request, and what it should do to the item. `n` makes its values unique. */
const WRITES = {
  add: (id, n) => ({
    request: {
      method: "POST",
      path: "/items",
      body: { id, weekStart: THIS_WEEK, categoryId: CATEGORIES[1].id, text: `Plan ${n}` },
    },
    effect: { text: `Plan ${n}`, dueDate: null, status: "open", isDeleted: false },
  }),
  editText: (id, n) => edit(id, { text: `Edit ${n}` }),
  editDueDate: (id, n) => edit(id, { dueDate: addDays(THIS_WEEK, n) }),
  finish: (id) => move(id, "finish", "done"),
  reopen: (id) => move(id, "reopen", "open"),
  remove: (id) => ({ request: { method: "DELETE", path: `/items/${id}` }, effect: { isDeleted: true } }),
};
const edit = (id, body) => ({ request: { method: "PATCH", path: `/items/${id}`, body }, effect: body });
const move = (id, how, status) => ({
  request: { method: "POST", path: `/items/${id}/${how}`, body: { weekStart: THIS_WEEK } },
  effect: { status },
});

const step = fc.record({
  device: fc.nat(1),
  action: fc.constantFrom("add", "add", "editText", ...Object.keys(WRITES), "restart", "expire", "signOut"),
  choice: fc.nat(20),
  pause: fc.constantFrom(0, 0, 0, 1500, 30_000),
});
const delivery = fc.constantFrom(
  "arrives",
  "arrives",
  "lost",
  "replyLost",
  "replySlow",
  "arrivesLate",
  "badGateway",
);

function makeFaultyServer(deliveries) {
  const api = makeFakeApi();
  const people = ["mina", "jonas"].map((name) => {
    const login = { email: `${name}@example.test`, password: "on the train" };
    return { login, user: api.addPerson({ ...login, name, timezone: "UTC" }) };
  });
  /** The first time that each write reached the server under a valid token. */
  const arrivals = new Map();

  function deliverRequest(url, init) {
    const headers = new Headers(init.headers);
    const [key, sentAs] = [
      headers.get(IDEMPOTENCY_HEADER),
      api.sessions.get(headers.get("Authorization").slice(7)),
    ];
    if (sentAs && !arrivals.has(key)) arrivals.set(key, sentAs);
    return api.fetch(url, init);
  }

  async function fetch(url, init) {
    if (!url.includes("/items")) return api.fetch(url, init);
    const next = deliveries.shift() ?? "arrives";
    if (next === "badGateway") return new Response("Bad Gateway", { status: 502 });
    if (next === "arrivesLate") setTimeout(() => deliverRequest(url, init), 10_000);
    if (next === "lost" || next === "arrivesLate") throw new TypeError("Network request failed");
    const response = await deliverRequest(url, init);
    if (next === "replyLost") throw new TypeError("Network request failed");
    if (next === "replySlow") await new Promise((resolve) => setTimeout(resolve, 5000));
    return response;
  }
  return { api, people, arrivals, fetch };
}

/** Runs `steps`, and returns every write that they queued. */
async function runSteps(steps, { api, people }) {
  const queuedWrites = [];
  for (const [n, { device: index, action, choice, pause }] of steps.entries()) {
    const device = devices[index];
    const { user, token } = device.session();
    if (action in WRITES) {
      const serverItemIds = (await fetchWeek(api, user)).items.map(({ id }) => id);
      const own = queuedWrites.filter(
        (write) => write.device === device && write.author.id === user.id && !write.isDiscarded,
      );
      const known = [...serverItemIds, ...own.map(({ itemId }) => itemId)];
      const kind = known.length > 0 ? action : "add";
      const itemId = kind === "add" ? newId(itemIdSchema) : known[choice % known.length];
      const { request, effect } = WRITES[kind](itemId, n);
      queuedWrites.push({ key: device.write(request), device, author: user, kind, itemId, effect });
    } else if (action === "restart") {
      await device.restart();
    } else {
      // Signing out discards unsent writes, after a warning. An expired session keeps them.
      const discardedKeys = action === "signOut" ? await device.signOut() : [];
      for (const write of queuedWrites) write.isDiscarded ||= discardedKeys.includes(write.key);
      api.sessions.delete(token);
      await device.signIn(people[choice % 3 === 0 ? 1 : 0].login);
    }
    await jest.advanceTimersByTimeAsync(pause);
  }
  return queuedWrites;
}

/** Applies each of `receivedWrites` once, in order. */
function computeExpectedItems(receivedWrites) {
  const items = new Map();
  for (const { kind, itemId, effect } of receivedWrites)
    if (kind === "add" || items.get(itemId)?.isDeleted === false)
      items.set(itemId, { ...items.get(itemId), id: itemId, ...effect });
  return [...items.values()].flatMap(({ isDeleted, ...item }) => (isDeleted ? [] : item));
}

test("through edits, faults, restarts and sign-outs on two devices, nothing is lost, doubled or sent as someone else", async () => {
  const arbitraries = [
    fc.array(step, { maxLength: 40, size: "max" }),
    fc.array(delivery, { maxLength: 60, size: "max" }),
  ];
  await fc.assert(
    fc.asyncProperty(...arbitraries, async (steps, deliveries) => {
      jest.useFakeTimers({ now: Date.parse("2027-02-17T10:00:00Z") });
      const server = makeFaultyServer([...deliveries]);
      const { api, people, arrivals } = server;
      for (const device of devices) await device.install(server, people[0].login);

      const queuedWrites = await runSteps(steps, server);
      // In the end each person signs in on each device, and the faults run out.
      for (const { login } of people) {
        api.sessions.clear();
        for (const device of devices) await device.signIn(login);
        await jest.runAllTimersAsync();
      }

      const receivedWrites = [...arrivals.keys()].map((key) =>
        queuedWrites.find((write) => write.key === key),
      );
      expect(receivedWrites.map(({ author }) => author)).toEqual([...arrivals.values()]);
      for (const { user } of people) {
        const isTheirs = ({ author }) => author.id === user.id;
        for (const device of devices) {
          const listRetainedKeys = (writes) =>
            writes
              .filter((write) => isTheirs(write) && write.device === device && !write.isDiscarded)
              .map(({ key }) => key);
          expect(listRetainedKeys(receivedWrites)).toEqual(listRetainedKeys(queuedWrites));
        }
        expect((await fetchWeek(api, user)).items).toMatchObject(
          computeExpectedItems(receivedWrites.filter(isTheirs)),
        );
      }
    }),
  );
});
