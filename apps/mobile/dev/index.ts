import "../src/prepareRuntime";

import { makeFakeApi } from "@quarterbeat/dev/fakeApi/fakeApi";

import { deviceServices } from "../src/services/deviceServices";
import { startApp } from "../src/startApp";
import { networkTo } from "./fakeNetwork";
import { makeRecordingPush } from "./recordingPush";

const push = makeRecordingPush("granted");
const api = process.env.EXPO_PUBLIC_FAKE_API ? makeFakeApi() : undefined;
api?.addPerson({
  name: "Mina Okafor",
  email: "mina@example.test",
  password: "in memory only",
  timezone: "UTC",
});

// For the debugger's console: `standIns.api.switches.slow = 3000`, `standIns.push.tap("/inbox")`.
Object.assign(globalThis, { standIns: { api, push } });

startApp({
  ...deviceServices,
  ...(api && { network: networkTo(api) }),
  push,
  crashes: {
    start: () => undefined,
    record: (error, during) => console.warn(`Failed during ${during}:`, error),
  },
});
