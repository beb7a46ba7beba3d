import { execa } from "execa";

/** Bundles the app for production. Expo reaches for no network meanwhile. */
export async function exportApp(outputFolder: string, options: string[]): Promise<void> {
  await execa("expo", ["export", "--output-dir", outputFolder, ...options], {
    cwd: "apps/mobile",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    preferLocal: true,
    stdio: "inherit",
  });
}
