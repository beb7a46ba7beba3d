import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

import { bundleServer } from "./bundleServer";
import { exportApp } from "./exportApp";
import { writeServiceWorker } from "./serviceWorker";

const WEB = resolve("dist/web");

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
await Promise.all([bundleServer("apps/backend/server.ts", "dist"), buildWeb()]);
