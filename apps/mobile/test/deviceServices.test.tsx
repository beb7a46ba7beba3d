import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { networkTo } from "../dev/fakeNetwork";
import { http } from "../src/api/http";
import { pushService } from "../src/services/pushService";

jest.mock("expo-constants", () => ({
  expoConfig: { ios: { bundleIdentifier: "app.ios" }, android: { package: "app.android" } },
}));
jest.mock("expo-notifications", () => {
  const subscribe = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    addNotificationResponseReceivedListener: subscribe(),
    addPushTokenListener: subscribe(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const tapOn = (data) => ({ notification: { request: { content: { data } } } });

function startCrashReporter(firebase) {
  let reporter = null;
  jest.isolateModules(() => {
    jest.doMock("@react-native-firebase/crashlytics", firebase);
    reporter = require("../src/services/crashReporter").crashReporter;
    reporter.start();
  });
  return reporter;
}

test("the device's own token goes to the server, with its platform and app", async () => {
  const fetch = jest.fn(
    async () => new Response(null, { status: 204, headers: { "Server-Time": new Date().toISOString() } }),
  );
  http.defaults.adapter = networkTo({ fetch }).request;
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "from-the-system" });
  await pushService.register(await new Promise(pushService.onToken));

  const [[url, { body }]] = fetch.mock.calls;
  expect(url).toBe("/api/v1/me/push-device");
  expect(JSON.parse(body)).toEqual({
    platform: Platform.OS,
    token: "from-the-system",
    appId: `app.${Platform.OS}`,
  });
});

test("Android gets a channel before the question, and a final no is a denial", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await pushService.askPermission()).toBe("denied");
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("the tap that started the app is followed, then later ones, and none without a path", () => {
  const open = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ path: "/inbox" }));
  pushService.onOpen(open);
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  for (const data of [null, { path: 7 }, { path: "/week" }]) onTap(tapOn(data));
  expect(open.mock.calls).toEqual([["/inbox"], ["/week"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("Crashlytics is told where an error arose, caught or not, and none of its words", () => {
  const sent = [];
  ErrorUtils.setGlobalHandler((error) => sent.push(error));
  const reporter = startCrashReporter(() => ({
    getCrashlytics: () => ({}),
    recordError: (_crashlytics, error) => sent.push(error),
  }));
  const error = new SyntaxError('Unexpected "Secret plan\n    at Secret street:1:2"');
  reporter.record(error, "render");
  ErrorUtils.getGlobalHandler()(error, true);
  reporter.record("Secret plan", "storage");

  expect(sent.map(({ name }) => name)).toEqual(["SyntaxError", "SyntaxError", "string"]);
  expect(sent[1].stack).toContain("deviceServices.test");
  expect(sent.map(({ message, stack }) => message + stack).join()).not.toContain("Secret");
});

test("the app carries on in a build without Firebase", () => {
  const reporter = startCrashReporter(() => {
    throw new Error("Native module RNFBAppModule not found");
  });
  expect(() => reporter.record(new Error("Unheard"), "render")).not.toThrow();
});
