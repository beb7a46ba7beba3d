import type { PushPermission, PushService } from "./services";

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: "granted",
  default: "undetermined",
  denied: "denied",
};

const isAvailable = (): boolean => isSecureContext && "Notification" in window;
const openHandlers = new Set<(path: string) => void>();

function open(path: unknown): void {
  if (typeof path === "string") for (const handler of openHandlers) handler(path);
}

// From public/notificationClick.js.
navigator.serviceWorker?.addEventListener("message", ({ data }) => open(data?.openPath));

/** Web Push passes through the browser maker's service, so a browser is notified only while the app is open. */
export const pushService: PushService = {
  permission: async () => (isAvailable() ? PERMISSIONS[Notification.permission] : "unavailable"),
  askPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  onToken: () => () => undefined,
  register: async () => undefined,
  onReceive: () => () => undefined,

  async show(id, { title, body, path }) {
    const options = { body, tag: id, icon: "/icon-192.png", data: { path } };
    // Browsers on phones show a notification only through a service worker.
    const registration = await navigator.serviceWorker?.getRegistration();
    if (registration?.active) return registration.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      open(path);
    };
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};
