import { makeFakeApi } from "@quarterbeat/dev/fakeApi/fakeApi";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { AccessibilityInfo } from "react-native";

import { networkTo } from "../dev/fakeNetwork";
import { fetchWeek } from "./support/otherDevice";
import { MINA, SERVER_URL, setUpPhone } from "./support/phone";
import { addPlan, advanceTime, pressButton, queryHeading, signIn, signOut, typeText } from "./support/steps";

const phone = setUpPhone();

async function connectToServer(address) {
  typeText("Server address", address);
  await pressButton("Connect");
}

/** Launches the app with a second server reachable. Returns a function that lists its requests as JSON. */
async function launchWithOtherServer() {
  const otherApi = makeFakeApi();
  otherApi.addPerson(MINA);
  const otherFetch = jest.spyOn(otherApi, "fetch");
  const servers = { [SERVER_URL]: phone.api, "https://other.example.test": otherApi };
  await phone.launchApp({
    network: networkTo({ fetch: async (url, init) => servers[new URL(url).origin].fetch(url, init) }),
  });
  return () => JSON.stringify(otherFetch.mock.calls);
}

async function switchToOtherServer() {
  await pressButton(/^Server: /);
  await connectToServer("other.example.test");
}

describe("sign-in", () => {
  beforeEach(() => phone.launchApp());

  test("a wrong password is shown and announced", async () => {
    await signIn({ ...MINA, password: "a guess" });
    expect(screen.getByText("Wrong e-mail or password.")).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Wrong e-mail or password.");
  });

  test("an unreachable server has its own message", async () => {
    phone.api.switches.unreachable = true;
    await signIn(MINA);
    expect(screen.getByText(/connection/)).toBeVisible();
  });

  test("the session survives a restart", async () => {
    await signIn(MINA);
    phone.quitApp();
    await phone.launchApp();
    expect(queryHeading("My Week")).toBeVisible();
  });

  test("after a 401, a queued write is sent only as its author", async () => {
    const jonasLogin = { ...MINA, name: "Jonas Berg", email: "jonas@example.test" };
    const jonas = phone.api.addPerson(jonasLogin);
    await signIn(MINA);
    phone.api.sessions.clear();
    await addPlan("Mina's plan");

    await signIn(jonasLogin);
    expect(screen.queryByText("Mina's plan")).toBeNull();
    await signOut();
    await signIn(MINA);
    expect((await fetchWeek(phone.api, jonas)).items).toEqual([]);
    expect((await phone.fetchWeek()).items).toMatchObject([{ text: "Mina's plan" }]);
  });
});

describe("offline sign-out", () => {
  beforeEach(async () => {
    await phone.launchSignedIn();
    await addPlan("Private plan");
    phone.api.switches.unreachable = true;
    await phone.setOnline(false);
  });

  test("clears the user's stored data", async () => {
    await signOut();
    await advanceTime(2000);
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(phone.mina.id);
  });

  test("revokes the token on reconnect", async () => {
    const [token] = phone.api.sessions.keys();
    await signOut();
    phone.api.switches.unreachable = false;
    await phone.setOnline(true);
    expect(phone.api.sessions.size).toBe(0);
    expect([...keychain.values()].join()).not.toContain(token);
  });

  test("warns about unsent writes, and Cancel keeps them", async () => {
    await addPlan("Unsent plan");
    await signOut();
    await pressButton("Cancel");
    phone.api.switches.unreachable = false;
    await phone.setOnline(true);
    expect((await phone.fetchWeek()).items).toHaveLength(2);
  });
});

describe("the server address", () => {
  test("must be a URL", async () => {
    await phone.launchApp({ serverUrl: "" });
    await connectToServer("not an address");
    expect(screen.getByText("Enter an address such as okr.example.com.")).toBeVisible();
  });

  test("must respond as a Quarterbeat server", async () => {
    await phone.launchApp({ serverUrl: "" });
    phone.api.switches.unreachable = true;
    await connectToServer("okr.example.test");
    expect(screen.getByText(/^No Quarterbeat server answered/)).toBeVisible();
  });

  test("survives a restart, without its path", async () => {
    await phone.launchApp({ serverUrl: "" });
    await connectToServer("okr.example.test/week");
    phone.quitApp();
    await phone.launchApp({ serverUrl: "" });
    expect(screen.getByText("Server: okr.example.test")).toBeVisible();
  });

  test("a new server receives neither the previous token nor its queued writes", async () => {
    const getOtherRequests = await launchWithOtherServer();
    await signIn(MINA);
    const [token] = phone.api.sessions.keys();
    phone.api.sessions.clear();
    await addPlan("For the first company");

    await switchToOtherServer();
    await signIn(MINA);
    await advanceTime(5000);
    expect(getOtherRequests()).toContain("/weeks/");
    expect(getOtherRequests()).not.toMatch(new RegExp(`${token}|first company`));
  });

  test("a sign-in response that arrives after a change of server starts no session", async () => {
    const getOtherRequests = await launchWithOtherServer();
    phone.api.switches.slow = 3000;
    await signIn(MINA);
    await switchToOtherServer();
    await advanceTime(5000);
    expect(queryHeading("Sign in")).toBeVisible();
    expect(getOtherRequests()).not.toContain("Bearer");
  });
});
