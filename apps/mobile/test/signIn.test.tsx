import { makeFakeApi } from "@quarterbeat/dev/fakeApi/fakeApi";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";

import { networkTo } from "../dev/fakeNetwork";
import { weekOnServer } from "./support/otherDevice";
import { addPlan, MINA, phoneForTests, press, SERVER, signIn, type, wait } from "./support/phone";

const phone = phoneForTests();
const heading = (name) => screen.getByRole("heading", { name });

async function signOut() {
  await press(/^More/, "link");
  await press("Sign out");
}

async function chooseServer(address) {
  await press(/^Server: /);
  type("Server address", address);
  await press("Connect");
}

/** Starts the app with a second server in reach, and gives what that one is sent. */
async function launchWithOtherServer() {
  const other = makeFakeApi();
  other.addPerson(MINA);
  const received = jest.spyOn(other, "fetch");
  const servers = { [SERVER]: phone.api, "https://other.example.test": other };
  await phone.launch({
    network: networkTo({ fetch: async (url, init) => servers[new URL(url).origin].fetch(url, init) }),
  });
  return () => JSON.stringify(received.mock.calls);
}

test("a wrong password and no network each get their message, and a sign-in outlasts a restart", async () => {
  await phone.launch();
  await signIn({ ...MINA, password: "a guess" });
  expect(screen.getByText("Wrong e-mail or password.")).toBeVisible();
  phone.api.switches.unreachable = true;
  await signIn();
  expect(screen.getByText(/connection/)).toBeVisible();

  phone.api.switches.unreachable = false;
  await signIn();
  phone.quit();
  await phone.launch();
  expect(heading("My Week")).toBeVisible();
});

test("after a 401 a write waits for its own person, whoever signs in between", async () => {
  const jonas = { ...MINA, name: "Jonas Berg", email: "jonas@example.test" };
  const colleague = phone.api.addPerson(jonas);
  await phone.launchSignedIn();
  phone.api.sessions.clear();
  await addPlan("Mina's plan");

  await signIn(jonas);
  expect(screen.queryByText("Mina's plan")).toBeNull();
  await signOut();
  await signIn();
  await wait();
  expect((await weekOnServer(phone.api, colleague)).items).toEqual([]);
  expect((await weekOnServer(phone.api, phone.mina)).items).toMatchObject([{ text: "Mina's plan" }]);
});

test("signing out with no network clears the phone at once, and ends the session once there is one", async () => {
  await phone.launchSignedIn();
  await addPlan("Private plan");
  phone.api.switches.unreachable = true;
  await phone.setOnline(false);
  await signOut();
  await wait(2000);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(phone.mina.id);

  const [token] = phone.api.sessions.keys();
  phone.api.switches.unreachable = false;
  await phone.setOnline(true);
  expect(phone.api.sessions.size).toBe(0);
  expect([...keychain.values()].join()).not.toContain(token);
});

test("a build with no server asks for one, and takes only an address where Quarterbeat answers", async () => {
  await phone.launch({ serverUrl: "" });
  type("Server address", "not an address");
  await press("Connect");
  expect(screen.getByText("Enter an address such as okr.example.com.")).toBeVisible();

  phone.api.switches.unreachable = true;
  type("Server address", "okr.example.test/week");
  await press("Connect");
  expect(screen.getByText(/^No Quarterbeat server answered/)).toBeVisible();

  phone.api.switches.unreachable = false;
  await press("Connect");
  phone.quit();
  await phone.launch({ serverUrl: "" });
  expect(screen.getByText("Server: okr.example.test")).toBeVisible();
});

test("another server is sent neither the last one's token nor its unsent writes", async () => {
  const sentToOther = await launchWithOtherServer();
  await signIn();
  await wait();
  const [token] = phone.api.sessions.keys();
  phone.api.sessions.clear();
  await addPlan("For the first company");

  await chooseServer("other.example.test");
  await signIn();
  await wait(5000);
  expect(heading("My Week")).toBeVisible();
  expect(sentToOther()).toContain("/weeks/");
  expect(sentToOther()).not.toMatch(new RegExp(`${token}|first company`));
});

test("a sign-in that is answered after the address has changed begins no session", async () => {
  const sentToOther = await launchWithOtherServer();
  phone.api.switches.slow = 3000;
  await signIn();
  await chooseServer("other.example.test");
  await wait(5000);
  expect(heading("Sign in")).toBeVisible();
  expect(sentToOther()).not.toContain("Bearer");
});
