import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { makePacer, spreadFor } from "../pacer";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Ten changes a second for a minute, on a topic that `devices` watch. Gives each telling's changes. */
async function busyMinute(devices) {
  const pace = makePacer();
  const tellings = [];
  for (let change = 0; change < 600; change++) {
    pace("feed", change, async (changes) => tellings.push(changes) && devices);
    await vi.advanceTimersByTimeAsync(100);
  }
  await vi.runAllTimersAsync();
  return tellings;
}

test("a quiet topic's change goes out at once, however busy another is", async () => {
  const pace = makePacer();
  const tell = vi.fn(async () => 2000);
  for (const change of [1, 2, 3]) pace("feed", change, tell);
  pace("week", 4, tell);
  expect(tell.mock.calls).toEqual([[[1]], [[4]]]);
  await vi.runAllTimersAsync();
  pace("feed", 5, tell);
  expect(tell.mock.calls.slice(2)).toEqual([[[2, 3]], [[5]]]);
});

test("a team hears of every change within a second, however busy its topic", async () => {
  const tellings = await busyMinute(8);
  expect(tellings.flat()).toHaveLength(600);
  expect(Math.max(...tellings.map((changes) => changes.length))).toBeLessThanOrEqual(10);
});

test("600 writes make a whole company read ten times, spread out, and the last is not lost", async () => {
  const tellings = await busyMinute(2000);
  expect(tellings.flat()).toHaveLength(600);
  expect(tellings.length).toBeLessThanOrEqual(10);
  expect([spreadFor(1), spreadFor(2001)]).toEqual([0, 10_000]);
});
