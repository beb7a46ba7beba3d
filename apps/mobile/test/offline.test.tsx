import { HOUR, MINUTE } from "@quarterbeat/domain/time/instant";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { setUpPhone } from "./support/phone";
import {
  addPlan,
  advanceTime,
  pressButton,
  pressControl,
  pressLink,
  queryHeading,
  typeText,
  withinCard,
} from "./support/steps";
import { stubRoutes } from "./support/stubRoutes";

/** Longer than the throttle interval of the query cache's persister. */
const PERSIST_DELAY = 2000;
const FIRST_RETRY_DELAY = 1500;
const phone = setUpPhone();

beforeEach(() => phone.launchSignedIn());

test("an offline launch shows the cached week and its age", async () => {
  await addPlan("From the platform");
  await advanceTime(PERSIST_DELAY);
  await phone.setOnline(false);
  phone.quitApp();
  jest.setSystemTime(Date.now() + 3 * HOUR);

  await phone.launchApp();
  expect(withinCard("Plans").getByText("From the platform")).toBeVisible();
  expect(screen.getByText("You are offline. Last updated 3 h ago.")).toBeVisible();
});

test("the banner counts queued writes until the network is back", async () => {
  await phone.setOnline(false);
  await addPlan("From the tunnel");
  expect(screen.getByText(/^You are offline. 1 change is waiting to be sent./)).toBeVisible();

  await phone.setOnline(true);
  expect(screen.queryByText(/You are offline|waiting to be sent/)).toBeNull();
});

test("an item, the pulse and Submit survive an offline restart, and are sent on reconnect", async () => {
  await phone.setOnline(false);
  await addPlan("From the tunnel");
  await pressControl("radio", "4 stars");
  await pressButton("Submit");
  phone.quitApp();
  await phone.launchApp();

  await phone.setOnline(true);
  expect(await phone.fetchWeek()).toMatchObject({
    items: [{ text: "From the tunnel" }],
    pulse: [{ stars: 4 }],
    report: { state: "submitted" },
  });
});

test.each([
  ["the toast's Retry button", () => pressButton("Retry")],
  ["a return to the foreground", () => phone.returnToForeground()],
  ["the back-off timer", () => advanceTime(FIRST_RETRY_DELAY)],
])("a write to an unreachable server is sent again by %s", async (_name, triggerRetry) => {
  phone.api.switches.unreachable = true;
  await addPlan("One bar of signal");
  expect(screen.getByText(/^The server cannot be reached. 1 change/)).toBeVisible();

  phone.api.switches.unreachable = false;
  await triggerRetry();
  expect((await phone.fetchWeek()).items).toHaveLength(1);
  expect(screen.queryByText(/cannot be reached/)).toBeNull();
});

test("time spent offline does not lengthen the back-off after a reconnect", async () => {
  await phone.setOnline(false);
  await addPlan("From the tunnel");
  await advanceTime(MINUTE);
  const { fetch } = phone.api;
  // The fake API responds to malformed JSON with a 500.
  const failingRoute = jest
    .spyOn(phone.api, "fetch")
    .mockImplementation((url, init) => fetch(url, url.endsWith("/items") ? { ...init, body: "{" } : init));
  await phone.setOnline(true);
  failingRoute.mockRestore();

  await advanceTime(FIRST_RETRY_DELAY);
  expect((await phone.fetchWeek()).items).toHaveLength(1);
});

test("a 403 removes the item and says why", async () => {
  phone.api.switches.forbidden = true;
  await addPlan("No longer mine to write");
  expect(screen.queryByText("No longer mine to write")).toBeNull();
  expect(screen.getByText(/^Not saved\. \w/)).toBeVisible();
});

test("the text of a refused write is kept until it is dismissed", async () => {
  phone.api.switches.forbidden = true;
  await addPlan("No longer mine to write");
  await pressLink("Review");
  expect(screen.getByText("No longer mine to write")).toBeVisible();

  await pressButton("Dismiss");
  expect(screen.getByText("Everything is saved")).toBeVisible();
});

test("a captive portal's 200 response does not mark a write as sent", async () => {
  const captivePortal = jest
    .spyOn(phone.api, "fetch")
    .mockImplementation(async () => new Response("<h1>Welcome</h1>"));
  await addPlan("Behind the hotspot");
  captivePortal.mockRestore();

  await advanceTime(FIRST_RETRY_DELAY);
  expect((await phone.fetchWeek()).items).toHaveLength(1);
});

test("a failed read is cached without the session token", async () => {
  phone.api.switches.unreachable = true;
  await phone.returnToForeground();
  await advanceTime(3 * PERSIST_DELAY);

  const [token] = phone.api.sessions.keys();
  const storedJson = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedJson).toContain("quarterReports");
  expect(storedJson).not.toContain(token);
});

describe("when a screen crashes with a write still queued", () => {
  beforeEach(async () => {
    const { fetch } = phone.api;
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
    const brokenServer = jest.spyOn(phone.api, "fetch").mockImplementation(async (url, init) => {
      if (url.endsWith("/items")) throw new TypeError("Network request failed");
      const response = await fetch(url, init);
      const isWeekRead = url.endsWith(`/people/${phone.mina.id}`);
      return isWeekRead ? new Response("{}", { headers: response.headers }) : response;
    });
    await addPlan("Typed before the crash");
    await phone.returnToForeground();
    brokenServer.mockRestore();
    consoleError.mockRestore();
  });

  test("the error is reported", () => {
    expect(phone.crashes.record).toHaveBeenCalledWith(expect.any(TypeError), "render");
  });

  test("the error boundary restarts the app, which sends the write", async () => {
    await pressButton("Back to the start");
    await advanceTime();
    expect(screen.getByText("Typed before the crash")).toBeVisible();
    expect((await phone.fetchWeek()).items).toHaveLength(1);
  });
});

test("offline, a new search does not show the previous search's results", async () => {
  const hit = { kind: "tag", id: "pricing", text: "#pricing" };
  stubRoutes(phone.api, { "GET /search": () => ({ data: [hit], nextCursor: null }) });
  await phone.openLink("quarterbeat://search?q=pricing");
  expect(queryHeading("Tags")).toBeVisible();

  await phone.setOnline(false);
  typeText(/^Search people/, "hiring");
  await advanceTime(1000);
  expect(queryHeading("Tags")).toBeNull();
});
