import { afterEach, expect, test, vi } from "vitest";

import { classifyFailure, makeOutbox } from "../outbox";
import { isMissingFrom, isWaiting } from "../write";
import { memoryStorage } from "./memoryStorage";

const opened = [];
afterEach(() => {
  for (const outbox of opened.splice(0)) outbox.close();
  vi.useRealTimers();
});

function open({ storage = memoryStorage(), owner = "mina", answer = () => "sent" } = {}) {
  const tried = [];
  const events = { onSent: vi.fn(), onRefused: vi.fn(), onDelayed: vi.fn(), onStorageFailure: vi.fn() };
  const send = async (write) => tried.push(write.typedText) && answer(write);
  const outbox = makeOutbox({ storage, owner, send, ...events });
  opened.push(outbox);
  const write = (typedText) =>
    outbox.add({
      kind: "note",
      companyId: "acme",
      input: {},
      request: { method: "POST", path: "/" },
      topics: [],
      label: "",
      typedText,
    });
  return { ...outbox, ...events, storage, tried, write };
}

test("writes show at once and leave in order", async () => {
  const outbox = open();
  for (const text of ["one", "two", "three"]) outbox.write(text);
  expect(outbox.writes().filter(isWaiting)).toHaveLength(3);
  await outbox.flush();
  expect(outbox.tried).toEqual(["one", "two", "three"]);
  expect(outbox.writes().filter(isWaiting)).toEqual([]);
});

test("writes survive a restart, and are sent only as the same person", async () => {
  const { storage, write, flush } = open({ answer: () => "paused" });
  write("on the train");
  await flush();
  const [stranger, again] = [open({ storage, owner: "jonas" }), open({ storage })];
  await Promise.all([stranger.flush(), again.flush()]);
  expect([stranger.tried, again.tried]).toEqual([[], ["on the train"]]);
});

test("a write that cannot get through holds the rest back, and a timer tries again", async () => {
  vi.useFakeTimers();
  let answer = "retry";
  const outbox = open({ answer: () => answer });
  outbox.write("one");
  outbox.write("two");
  await outbox.flush();
  answer = "sent";
  await vi.runAllTimersAsync();
  expect(outbox.tried).toEqual(["one", "one", "two"]);
});

test("a refused write keeps its text and blocks nothing", async () => {
  const refusal = { code: "forbidden", message: "No." };
  const outbox = open({ answer: (write) => (write.typedText === "one" ? refusal : "sent") });
  outbox.write("one");
  outbox.write("two");
  await outbox.flush();
  expect(outbox.writes()).toMatchObject([{ typedText: "one", refusal }, { sentAt: expect.any(Number) }]);
  expect(isMissingFrom(outbox.writes()[0], 0)).toBe(false);
});

test("a sent write shows over reads that began before it arrived, and no later ones", async () => {
  const outbox = open();
  outbox.write("one");
  await outbox.flush();
  const [sent] = outbox.writes();
  expect([isMissingFrom(sent, sent.sentAt - 1), isMissingFrom(sent, sent.sentAt + 1)]).toEqual([true, false]);
});

test("a write is still sent when the storage is full", async () => {
  const outbox = open({ storage: { ...memoryStorage(), setItem: () => Promise.reject(new Error("full")) } });
  outbox.write("one");
  await outbox.flush();
  expect(outbox.tried).toEqual(["one"]);
  expect(outbox.onStorageFailure).toHaveBeenCalled();
});

test("a write that found the storage full is stored once there is room", async () => {
  const storage = memoryStorage();
  const setItem = vi.fn(storage.setItem).mockRejectedValueOnce(new Error("full"));
  const outbox = open({ storage: { ...storage, setItem }, answer: () => "paused" });
  outbox.write("one");
  await outbox.flush();
  outbox.write("two");
  await outbox.flush();
  const restarted = open({ storage });
  await restarted.flush();
  expect(restarted.tried).toEqual(["one", "two"]);
});

test("a damaged record holds nothing back", async () => {
  const { storage, write, flush } = open({ answer: () => "paused" });
  write("whole");
  await flush();
  await storage.setItem("outbox:mina:damaged", '{"id":');
  const restarted = open({ storage });
  await restarted.flush();
  expect(restarted.tried).toEqual(["whole"]);
});

test("days offline do not hide a sent write from the stored read that lacks it", async () => {
  vi.useFakeTimers();
  const { storage, write, flush } = open();
  const readAt = Date.now() - 1;
  write("sent as the tunnel began");
  await flush();
  await vi.advanceTimersByTimeAsync(3 * 24 * 3_600_000);
  const restarted = open({ storage, answer: () => "retry" });
  await restarted.flush();
  expect(restarted.writes().filter((each) => isMissingFrom(each, readAt))).toHaveLength(1);
});

test.each([
  [undefined, "retry"],
  [408, "retry"],
  [429, "retry"],
  [503, "retry"],
  [401, "paused"],
  [403, "refusal"],
  [409, "refusal"],
])("status %s means %s", (status, outcome) => expect(classifyFailure(status, "refusal")).toBe(outcome));
