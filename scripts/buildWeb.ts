import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

import { exportApp } from "./exportApp";
import { writeServiceWorker } from "./serviceWorker";

const OUTPUT_DIRECTORY = resolve("dist/web");

async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

export async function buildWeb(): Promise<void> {
  await exportApp(OUTPUT_DIRECTORY, ["--platform", "web"]);
  await writeServiceWorker(OUTPUT_DIRECTORY);
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(
    fileNames
      .filter((name) => /\.(js|css|ttf)$/.test(name))
      .map((name) => precompressFile(join(OUTPUT_DIRECTORY, name))),
  );
}
