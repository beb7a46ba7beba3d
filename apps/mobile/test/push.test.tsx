import { inCompany } from "@quarterbeat/contract/companyLink";
import { pathTo } from "@quarterbeat/contract/links";
import { COMPANY } from "@quarterbeat/dev/fakeApi/company";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { weekOnServer } from "./support/otherDevice";
import { addPlan, phoneForTests, press, SERVER, signIn, wait } from "./support/phone";

const phone = phoneForTests();
const heading = (name) => screen.queryByRole("heading", { name });

async function linkToNewPlan() {
  await phone.launchSignedIn();
  await addPlan("Renew the lease");
  const [{ id }] = (await weekOnServer(phone.api, phone.mina)).items;
  return inCompany(COMPANY.id, pathTo("Item", { id }));
}

async function expectPlanOverMyWeek() {
  await wait();
  expect(heading("My Week")).toBeNull();
  expect(screen.getByText("Renew the lease")).toBeVisible();
  await press("Back");
  expect(heading("My Week")).toBeVisible();
}

test("permission is asked with the first report, not at the start, and the phone is then registered", async () => {
  await phone.launchSignedIn();
  await addPlan("Renew the lease");
  expect(phone.push.state).toMatchObject({ permission: "undetermined", registrations: [] });
  await press("Submit");
  await wait();
  expect(phone.push.state).toMatchObject({ permission: "granted", registrations: ["recorded-device"] });
});

test("once permission is denied, Settings says so, until it is given in the phone's own settings", async () => {
  phone.push.state.answer = "denied";
  await phone.launchSignedIn();
  await phone.openLink("quarterbeat://settings/notifications");
  await press("Turn on notifications");
  expect(screen.getByText(/E-mail still works/)).toBeVisible();
  await press("Open phone settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  await phone.setAppState("background");
  phone.push.state.permission = "granted";
  await phone.setAppState("active");
  expect(screen.queryByText(/E-mail still works/)).toBeNull();
  expect(phone.push.state.registrations).toHaveLength(1);
});

test("a tap on a push opens its screen", async () => {
  const path = await linkToNewPlan();
  act(() => phone.push.receive({ title: "Jonas asked a question", body: "By when?", path }));
  await press("Open");
  await expectPlanOverMyWeek();
});

test("a tap on a push opens its screen from a cold start", async () => {
  const path = await linkToNewPlan();
  phone.quit();
  phone.push.tap(path);
  await phone.launch();
  await expectPlanOverMyWeek();
});

test("a link from a mail that starts the app is followed after signing in, and a broken one does no harm", async () => {
  const path = await linkToNewPlan();
  phone.api.sessions.clear();
  await addPlan("Finds the session gone");
  phone.quit();
  Linking.getInitialURL.mockResolvedValue(SERVER + path);
  await phone.launch();
  await signIn();
  await expectPlanOverMyWeek();

  await phone.openLink("quarterbeat://no-such-screen/%E0%A4%A");
  expect(heading("My Week")).toBeVisible();
});

test("a screen that crashes is reported, and offers a way back that keeps unsent writes", async () => {
  const complaints = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await phone.launchSignedIn();
  const { fetch } = phone.api;
  const brokenServer = jest.spyOn(phone.api, "fetch").mockImplementation(async (url, init) => {
    if (url.endsWith("/items")) throw new TypeError("Network request failed");
    const response = await fetch(url, init);
    return /\/weeks\/[^/]+\/people\/[^/]+$/.test(url)
      ? new Response("{}", { headers: response.headers })
      : response;
  });
  await addPlan("Typed before the crash");
  await phone.setAppState("background");
  await phone.setAppState("active");
  expect(phone.crashes.record).toHaveBeenCalledWith(expect.any(TypeError), "render");

  brokenServer.mockRestore();
  complaints.mockRestore();
  await press("Back to the start");
  await wait();
  expect(screen.getByText("Typed before the crash")).toBeVisible();
  expect((await weekOnServer(phone.api, phone.mina)).items).toHaveLength(1);
});
