import { DAY } from "@quarterbeat/domain/time/instant";
import { QueryObserver } from "@tanstack/react-query";
import { AxiosError } from "axios";
import { expect, onTestFinished, test, vi } from "vitest";

import { makeCache, refreshTopics } from "../cache";
import { MOST_STORED_CHARACTERS, readsToStore } from "../readsToStore";

function readOnScreen(queryFn) {
  const client = makeCache();
  const observer = new QueryObserver(client, { queryKey: ["feed"], queryFn, meta: { topics: ["feed"] } });
  onTestFinished(observer.subscribe(() => undefined));
  return {
    refresh: (topic = "feed") => refreshTopics(client, [topic]),
    data: () => client.getQueryData(["feed"]),
  };
}

test("changes that come during a request are followed by one more, however many they are", async () => {
  const fetch = vi.fn().mockResolvedValueOnce("before").mockResolvedValue("after");
  const read = readOnScreen(fetch);
  await Promise.all(Array.from({ length: 50 }, () => read.refresh()));
  await read.refresh("another topic");
  expect([read.data(), fetch.mock.calls.length]).toEqual(["after", 2]);
});

test("a read outlasts a bad connection, but once it is refused no bad connection brings it back", async () => {
  const offline = new AxiosError("Network Error");
  const hidden = new AxiosError(
    "",
    "",
    {},
    {},
    { status: 404, data: { error: { code: "not_found", message: "" } } },
  );
  const fetch = vi.fn().mockResolvedValueOnce("private");
  const read = readOnScreen(fetch);
  const shown = [];
  for (const failure of [offline, hidden, offline]) {
    fetch.mockRejectedValueOnce(failure);
    await read.refresh();
    shown.push(read.data());
  }
  expect(shown).toEqual(["private", undefined, undefined]);
});

test("the device keeps one's own week first, then the newest reads that fit, and none for long", () => {
  const read = (name, daysOld, share) => ({
    queryKey: [name],
    meta: { topics: [name] },
    state: { data: "x".repeat(MOST_STORED_CHARACTERS * share), dataUpdatedAt: Date.now() - daysOld * DAY },
  });
  const reads = [
    read("ancient", 30, 0.01),
    read("kpis", 3, 0.3),
    read("week", 9, 0.3),
    read("huge", 0, 2),
    read("okrs", 2, 0.3),
    read("dashboard", 1, 0.3),
  ];
  expect(readsToStore(reads, "week").flatMap(({ queryKey }) => queryKey)).toEqual([
    "week",
    "dashboard",
    "okrs",
  ]);
});
