import { join } from "node:path";

import { SCREEN_PATHS } from "@quarterbeat/contract/links";
import { generateSW } from "workbox-build";

const SECTIONS = new Set(Object.values(SCREEN_PATHS).map((path) => path.split("/")[0]));

/** Has a browser keep every file of the exported app, and open any screen's address from them. */
export async function writeServiceWorker(webRoot: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(webRoot, "serviceWorker.js"),
    globDirectory: webRoot,
    globPatterns: ["**/*"],
    // In place of the default, which would skip the fonts: Expo puts them under assets/node_modules.
    globIgnores: ["**/*.{br,gz,map}", "metadata.json"],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [new RegExp(`^/(${[...SECTIONS].join("|")})?($|[/?])`)],
    importScripts: ["/notificationClick.js"],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  // A file that was left out would fail only offline, where nobody looks.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
