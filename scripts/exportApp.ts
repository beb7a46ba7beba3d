import { availableParallelism } from "node:os";

import { execa } from "execa";

/** Runs `expo export` offline, with `flags` appended. */
export async function exportApp(outputDirectory: string, flags: string[]): Promise<void> {
  // Metro's default leaves one core idle, which halves its speed on a two-core machine.
  const workerCount = String(Math.min(availableParallelism(), 8));
  await execa("expo", ["export", "--output-dir", outputDirectory, "--max-workers", workerCount, ...flags], {
    cwd: "apps/mobile",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    preferLocal: true,
    stdio: "inherit",
  });
}
