import { cp } from "node:fs/promises";
import { join } from "node:path";

import { build } from "esbuild";

import backend from "../apps/backend/package.json" with { type: "json" };

/** Writes the bundle of `entryPoint`, and the migrations that it runs, to `outputDirectory`. */
export async function bundleServer(entryPoint: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
    external: Object.keys(backend.dependencies).filter((name) => !name.startsWith("@quarterbeat/")),
  });
  await cp("infra/drizzle/migrations", join(outputDirectory, "migrations"), { recursive: true });
}
