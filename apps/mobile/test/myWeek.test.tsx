import { weekTopic } from "@quarterbeat/contract/week";
import { CATEGORIES } from "@quarterbeat/dev/fakeApi/company";
import { itemIdSchema, newId } from "@quarterbeat/domain/ids";
import { HOUR } from "@quarterbeat/domain/time/instant";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { callAs, THIS_WEEK, weekOnServer } from "./support/otherDevice";
import { addPlan, phoneForTests, press, wait } from "./support/phone";

const phone = phoneForTests();
const saved = () => weekOnServer(phone.api, phone.mina);
const section = (name) => within(screen.getByLabelText(name));
const unsentMarks = () => screen.queryAllByLabelText("Not sent yet");

async function swipe(text, translationX) {
  const steps = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX }));
  act(() => fireGestureHandler(getByGestureTestId(`swipe ${text}`), steps));
  await wait(500);
}

test("a plan shows before a slow server has answered, and a swipe moves it to Progress", async () => {
  await phone.launchSignedIn();
  phone.api.switches.slow = 2000;
  await addPlan("Draft #launch plan");
  expect(section("Plans").getByText("Draft #launch plan")).toBeVisible();
  expect(unsentMarks()).toHaveLength(1);
  phone.api.switches.slow = 0;
  await wait(2000);
  expect(unsentMarks()).toHaveLength(0);

  await swipe("Draft #launch plan", 40);
  expect(section("Plans").getByText("Draft #launch plan")).toBeVisible();
  await swipe("Draft #launch plan", 160);
  expect(section("Progress").getByText("Draft #launch plan")).toBeVisible();
  expect((await saved()).items).toMatchObject([{ status: "done", tags: ["launch"] }]);
});

test("one tap answers the pulse, and its card goes", async () => {
  await phone.launchSignedIn();
  await press("4 stars", "radio");
  expect(screen.queryByLabelText("Pulse")).toBeNull();
  expect((await saved()).pulse).toMatchObject([{ stars: 4 }]);
});

test("with no network the app opens from the device, says how old that is, and sends on reconnecting", async () => {
  await phone.launchSignedIn();
  await addPlan("From the platform");
  await wait(2000);
  await phone.setOnline(false);
  await addPlan("From the tunnel");

  phone.quit();
  jest.setSystemTime(Date.now() + 3 * HOUR);
  await phone.launch();
  expect(
    screen.getByText("You are offline. 1 change is waiting to be sent. Last updated 3 h ago."),
  ).toBeVisible();
  expect(section("Plans").getAllByText(/^From the/)).toHaveLength(2);

  await phone.setOnline(true);
  expect(screen.queryByText(/You are offline/)).toBeNull();
  expect((await saved()).items).toMatchObject([{ text: "From the platform" }, { text: "From the tunnel" }]);
});

test.each([
  ["Retry", () => press("Retry")],
  ["coming back to the app", () => phone.setAppState("background").then(() => phone.setAppState("active"))],
  ["waiting", () => wait(1500)],
])("a write that could not reach the server is sent by %s", async (_name, tryAgain) => {
  await phone.launchSignedIn();
  phone.api.switches.unreachable = true;
  await addPlan("One bar of signal");
  expect(screen.getByText("Could not save yet. We will keep trying.")).toBeVisible();
  expect(screen.getByText(/^The server cannot be reached. 1 change/)).toBeVisible();

  phone.api.switches.unreachable = false;
  await tryAgain();
  expect((await saved()).items).toHaveLength(1);
  expect(screen.queryByText(/cannot be reached/)).toBeNull();
});

test("a 403 takes the item off the screen, says why, and keeps its text at hand", async () => {
  await phone.launchSignedIn();
  phone.api.switches.forbidden = true;
  await addPlan("No longer mine to write");
  expect(screen.queryByText("No longer mine to write")).toBeNull();
  expect(screen.getByText(/^Not saved\. \w/)).toBeVisible();

  await press("Review", "link");
  expect(screen.getByText("No longer mine to write")).toBeVisible();
  await press("Dismiss");
  expect(screen.getByText("Everything is saved")).toBeVisible();
});

test("a hotspot's sign-in page does not swallow a write", async () => {
  await phone.launchSignedIn();
  const hotspot = jest
    .spyOn(phone.api, "fetch")
    .mockImplementation(async () => new Response("<h1>Welcome</h1>"));
  await addPlan("Behind the hotspot");
  expect(unsentMarks()).toHaveLength(1);
  hotspot.mockRestore();
  await wait(1500);
  expect((await saved()).items).toHaveLength(1);
});

test("a change on another device shows, and a read that fails leaves no token outside the keychain", async () => {
  await phone.launchSignedIn();
  const changed = { type: "changed", topic: weekTopic(phone.mina.id), within: 0 };
  const item = {
    id: newId(itemIdSchema),
    weekStart: THIS_WEEK,
    categoryId: CATEGORIES[0].id,
    text: "From the desk",
  };
  await callAs(phone.api, phone.mina, "POST", "/items", item);
  phone.network.emit(changed);
  await wait();
  expect(screen.getByText("From the desk")).toBeVisible();

  phone.api.switches.unreachable = true;
  phone.network.emit(changed);
  await wait(5000);
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain("From the desk");
  expect(stored).not.toContain([...phone.api.sessions.keys()][0]);
});
