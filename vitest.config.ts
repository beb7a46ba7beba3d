import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/backend,apps/mobile/src,packages,dev,bench}/**/*.test.ts"],
    globalSetup: "apps/backend/test/support/templateDatabase.ts",
    setupFiles: "packages/domain/test/seed.ts",
    // Test files share no state but the modules, which are slow to load.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
