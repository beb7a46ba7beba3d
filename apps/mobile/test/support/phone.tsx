import { makeFakeApi } from "@quarterbeat/dev/fakeApi/fakeApi";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { AppState, BackHandler, Dimensions, Linking } from "react-native";

import { networkTo } from "../../dev/fakeNetwork";
import { makeRecordingPush } from "../../dev/recordingPush";
import { App } from "../../src/App";
import { hideToast } from "../../src/components/common/toast";
import { forgetLinks } from "../../src/navigation/links";
import { fetchWeek } from "./otherDevice";
import { advanceTime, signIn } from "./steps";

export const SERVER_URL = "https://okr.example.test";
export const MINA = {
  name: "Mina Okafor",
  email: "mina@example.test",
  password: "on the train",
  timezone: "UTC",
};

/** Mocks `source.addEventListener`, and returns a function that emits an event to its listeners. */
function mockEventSource(source, createSubscription = (remove) => ({ remove })) {
  const listeners = new Set();
  jest.spyOn(source, "addEventListener").mockImplementation((...parameters) => {
    const listener = parameters.at(-1);
    listeners.add(listener);
    return createSubscription(() => listeners.delete(listener));
  });
  return async (event) => {
    act(() => {
      for (const listener of listeners) listener(event);
    });
    await advanceTime();
  };
}

/** Before each test, resets the returned object to a fresh install on a Wednesday, with Mina on the server. */
export function setUpPhone() {
  const phone = {};
  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse("2027-02-17T10:00:00Z") });
    jest.clearAllMocks();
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
    const emitNetworkState = mockEventSource(NetInfo, (remove) => remove);
    const emitLink = mockEventSource(Linking);
    const emitAppState = mockEventSource(AppState);
    let isConnected = true;

    Object.assign(phone, {
      api,
      push,
      crashes,
      network,
      mina: api.addPerson(MINA),
      fetchWeek: () => fetchWeek(api, phone.mina),
      pressAndroidBack: mockEventSource(BackHandler),
      openLink: (url) => emitLink({ url }),
      setOnline(isOnline) {
        isConnected = isOnline;
        return emitNetworkState({ isConnected });
      },
      async returnToForeground() {
        await emitAppState("background");
        await emitAppState("active");
      },
      quitApp: () => screen.unmount(),
      async launchApp(overrides = {}) {
        const services = { serverUrl: SERVER_URL, version: "1", network, push, crashes, ...overrides };
        render(<App services={services} />);
        await emitNetworkState({ isConnected });
        await advanceTime();
      },
      async launchSignedIn() {
        await phone.launchApp();
        await signIn(MINA);
      },
    });
  });
  afterEach(() => jest.clearAllTimers());
  return phone;
}
