// Runs in the service worker: a tap on a notification opens its screen, in an open tab if there is one.
async function openApp(path) {
  const [tab] = await self.clients.matchAll({ type: "window" });
  if (!tab) return self.clients.openWindow(path);
  tab.postMessage({ openPath: path });
  return tab.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data.path));
});
