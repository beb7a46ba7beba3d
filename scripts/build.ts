import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

import { build } from "esbuild";

import backend from "../apps/backend/package.json" with { type: "json" };
import { exportApp } from "./exportApp";
import { writeServiceWorker } from "./serviceWorker";

const WEB = resolve("dist/web");

async function buildServer(): Promise<void> {
  await build({
    entryPoints: ["apps/backend/server.ts"],
    outdir: "dist",
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
    external: Object.keys(backend.dependencies).filter((name) => !name.startsWith("@quarterbeat/")),
  });
  await cp("infra/drizzle/migrations", "dist/migrations", { recursive: true });
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

async function buildWeb(): Promise<void> {
  await exportApp(WEB, ["--platform", "web"]);
  await writeServiceWorker(WEB);
  const files = await readdir(WEB, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(js|css|ttf)$/.test(file)).map((file) => precompress(join(WEB, file))),
  );
}

await rm("dist", { recursive: true, force: true });
await Promise.all([buildServer(), buildWeb()]);
