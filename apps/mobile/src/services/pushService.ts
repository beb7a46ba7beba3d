import type { PushRoute } from "@quarterbeat/backend/feature/push/pushRoute";
import { t } from "@quarterbeat/i18n";
import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { accountApi } from "../api/client";
import type { PushPermission, PushService } from "./services";

/** Also named in app.config.ts, for pushes that arrive while the app is closed. */
const CHANNEL = "default";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function permissionFrom(
  read: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<PushPermission> {
  // Android asks nothing, and shows nothing, until the app has a channel.
  if (Platform.OS === "android")
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t("push.channel"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  const { granted, canAskAgain } = await read();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const pushService: PushService = {
  permission: () => permissionFrom(Notifications.getPermissionsAsync),
  askPermission: () => permissionFrom(Notifications.requestPermissionsAsync),

  // Expo Go, and an Android build without Firebase, have no token. They still show local notifications.
  onToken(handler) {
    try {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => handler(data),
        () => undefined,
      );
      return () => subscription.remove();
    } catch {
      return () => undefined;
    }
  },

  async register(token) {
    const platform = Platform.OS === "ios" ? "ios" : "android";
    const { ios, android } = Constants.expoConfig ?? {};
    const appId = (platform === "ios" ? ios?.bundleIdentifier : android?.package) ?? "";
    await accountApi<PushRoute>().me["push-device"].$put({ json: { platform, token, appId } });
  },

  async show(id, { title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
    });
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(() => handler());
    return () => subscription.remove();
  },

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      Notifications.clearLastNotificationResponse();
      handler(path);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
