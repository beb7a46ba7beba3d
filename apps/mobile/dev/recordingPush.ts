import type { Push } from "@quarterbeat/contract/push";

import { showToast } from "../src/components/common/toast";
import type { PushPermission, PushService } from "../src/services/services";

type RecordingPush = PushService & {
  /** `answer` is what the person says when they are asked. */
  state: { permission: PushPermission; answer: PushPermission; registrations: string[]; shown: Push[] };
  /** A push arrives from the relay. */
  receive(push: Push): void;
  /** Before the app has started, this is the tap that starts it. */
  tap(path: string): void;
};

/** Asks the system for nothing. It notes what the app does, and shows a notification as a toast. */
export function makeRecordingPush(permission: PushPermission): RecordingPush {
  const state: RecordingPush["state"] = { permission, answer: "granted", registrations: [], shown: [] };
  const receivers = new Set<() => void>();
  const openers = new Set<(path: string) => void>();
  const earlyTaps: string[] = [];

  function tap(path: string): void {
    if (openers.size === 0) earlyTaps.push(path);
    for (const open of openers) open(path);
  }

  function show(push: Push): void {
    state.shown.push(push);
    showToast(`${push.title}\n${push.body}`.trim(), { label: "Open", onPress: () => tap(push.path) });
  }

  return {
    state,
    tap,
    receive(push) {
      show(push);
      for (const handler of receivers) handler();
    },

    permission: async () => state.permission,
    async askPermission() {
      state.permission = state.answer;
      return state.permission;
    },
    onToken(handler) {
      handler("recorded-device");
      return () => undefined;
    },
    async register(token) {
      state.registrations.push(token);
    },
    show: async (_id, push) => show(push),
    onReceive(handler) {
      receivers.add(handler);
      return () => receivers.delete(handler);
    },
    onOpen(handler) {
      openers.add(handler);
      earlyTaps.splice(0).forEach(tap);
      return () => openers.delete(handler);
    },
  };
}
