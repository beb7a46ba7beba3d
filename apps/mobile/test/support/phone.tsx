import { makeFakeApi } from "@quarterbeat/dev/fakeApi/fakeApi";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { AppState, Dimensions, Linking } from "react-native";

import { networkTo } from "../../dev/fakeNetwork";
import { makeRecordingPush } from "../../dev/recordingPush";
import { App } from "../../src/App";
import { hideToast } from "../../src/components/common/toast";
import { forgetLinks } from "../../src/navigation/links";

export const SERVER = "https://okr.example.test";
export const MINA = {
  name: "Mina Okafor",
  email: "mina@example.test",
  password: "on the train",
  timezone: "UTC",
};

/** Lets requests, storage and timers run for this long. */
export const wait = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }), { preventDefault: () => undefined });
  await wait();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function signIn({ email, password } = MINA) {
  type("E-mail", email);
  type("Password", password);
  await press("Sign in");
}

export async function addPlan(text) {
  type("Add a plan", text);
  fireEvent(screen.getByLabelText("Add a plan"), "submitEditing");
  await wait();
}

/** Plays the system's side of a mocked `addEventListener`. */
function systemEvents(addEventListener, toSubscription = (remove) => ({ remove })) {
  const listeners = new Set();
  addEventListener.mockImplementation((...parameters) => {
    listeners.add(parameters.at(-1));
    return toSubscription(() => listeners.delete(parameters.at(-1)));
  });
  return async (event) => {
    act(() => {
      for (const listener of listeners) listener(event);
    });
    await wait();
  };
}

/** Before each test: a phone with the app newly installed, on a Wednesday, and a server that knows Mina. */
export function phoneForTests() {
  const phone = {};
  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse("2027-02-17T10:00:00Z") });
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
    Linking.getInitialURL.mockResolvedValue(null);
    forgetLinks();
    hideToast();
    keychain.clear();
    await AsyncStorage.clear();

    const api = makeFakeApi();
    const push = makeRecordingPush("undetermined");
    const crashes = { start: jest.fn(), record: jest.fn() };
    const network = networkTo(api);
    const onNetwork = systemEvents(NetInfo.addEventListener, (remove) => remove);
    const onLink = systemEvents(Linking.addEventListener);
    let isConnected = true;

    Object.assign(phone, {
      api,
      push,
      crashes,
      network,
      mina: api.addPerson(MINA),
      setAppState: systemEvents(AppState.addEventListener),
      openLink: (url) => onLink({ url }),
      setOnline(isOnline) {
        isConnected = isOnline;
        return onNetwork({ isConnected });
      },
      quit: () => screen.unmount(),
      async launch(services = {}) {
        render(<App services={{ serverUrl: SERVER, version: "1", network, push, crashes, ...services }} />);
        await onNetwork({ isConnected });
        await wait();
      },
      async launchSignedIn() {
        await phone.launch();
        await signIn();
        await wait();
      },
    });
  });
  afterEach(() => jest.clearAllTimers());
  return phone;
}
