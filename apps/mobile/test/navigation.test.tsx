import { inCompany } from "@quarterbeat/contract/companyLink";
import { pathTo } from "@quarterbeat/contract/links";
import { COMPANY } from "@quarterbeat/dev/fakeApi/company";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { MINA, SERVER_URL, setUpPhone } from "./support/phone";
import {
  addPlan,
  advanceTime,
  pressButton,
  pressLink,
  queryHeading,
  queryModals,
  signIn,
  signOut,
  typeText,
} from "./support/steps";
import { stubRoutes } from "./support/stubRoutes";

const PLAN = "Renew the lease";
const testOnAndroid = Platform.OS === "android" ? test : test.skip;
const phone = setUpPhone();
let itemPath = "";

beforeEach(async () => {
  await phone.launchSignedIn();
  await addPlan(PLAN);
  const [{ id }] = (await phone.fetchWeek()).items;
  itemPath = inCompany(COMPANY.id, pathTo("Item", { id }));
});

async function expectItemScreenOverMyWeek() {
  await advanceTime();
  expect(queryHeading("My Week")).toBeNull();
  expect(screen.getByText(PLAN)).toBeVisible();
  await pressButton("Back");
  expect(queryHeading("My Week")).toBeVisible();
}

test("a tap on a push opens its screen", async () => {
  act(() => phone.push.receive({ title: "Jonas asked a question", body: "By when?", path: itemPath }));
  await pressButton("Open");
  await expectItemScreenOverMyWeek();
});

test("a tap on a push opens its screen from a cold start", async () => {
  phone.quitApp();
  phone.push.tap(itemPath);
  await phone.launchApp();
  await expectItemScreenOverMyWeek();
});

test("a link that launches the app is followed after sign-in", async () => {
  await signOut();
  phone.quitApp();
  Linking.getInitialURL.mockResolvedValue(SERVER_URL + itemPath);
  await phone.launchApp();
  await signIn(MINA);
  await expectItemScreenOverMyWeek();
});

test("a double tap opens a screen once", async () => {
  const link = screen.getByRole("link", { name: PLAN });
  act(() => {
    fireEvent.press(link, { preventDefault: jest.fn() });
    fireEvent.press(link, { preventDefault: jest.fn() });
  });
  await expectItemScreenOverMyWeek();
});

test("a malformed link is ignored", async () => {
  await phone.openLink("quarterbeat://no-such-screen/%E0%A4%A");
  expect(queryHeading("My Week")).toBeVisible();
});

test("the open tab is selected for screen readers", async () => {
  await pressLink(/^More/);
  expect(screen.getByRole("link", { selected: true })).toHaveAccessibleName("More");
});

test("a sheet does not cover a screen that is pushed over its own", async () => {
  await pressButton(/^Choose a week/);
  expect(queryModals()).toHaveLength(1);
  await pressLink(PLAN);
  expect(queryModals()).toHaveLength(0);
});

testOnAndroid("Android's Back returns to the previous screen", async () => {
  await pressLink(PLAN);
  expect(queryHeading("My Week")).toBeNull();
  await phone.pressAndroidBack();
  expect(queryHeading("My Week")).toBeVisible();
});

testOnAndroid("Android's Back returns from the server address to Sign in", async () => {
  await signOut();
  await pressButton(/^Server: /);
  await phone.pressAndroidBack();
  expect(queryHeading("Sign in")).toBeVisible();
});

testOnAndroid("Android's Back ignores a step of a covered screen", async () => {
  stubRoutes(phone.api, { "POST /auth/forgot-password": () => ({}) });
  await signOut();
  await pressLink("Forgot your password?");
  typeText("E-mail", MINA.email);
  await pressButton("Send code");
  await pressLink("Back to sign in");
  await phone.pressAndroidBack();
  expect(screen.getByLabelText("6-digit code")).toBeVisible();
});
