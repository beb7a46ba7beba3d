import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { before, test } from "node:test";

import { exportApp } from "../exportApp";

const OUTPUT_DIRECTORY = resolve(".cache/bundles");
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const DEV_ONLY_PATH = /(^|\/)(dev|test|e2e|bench)\//;
const UNSUPPORTED_IN_HERMES =
  /\.toSorted\(|(Object|Map)\.groupBy\(|Array\.fromAsync\(|Intl\.(RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|Locale|supportedValuesOf)\b|\bcrypto\.|dayjs\/plugin\/timezone/;

// The Hermes compiler is not published for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

before(() =>
  exportApp(OUTPUT_DIRECTORY, [
    "--platform",
    "all",
    "--source-maps",
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ]),
);

async function listBundleFiles(platform, extension) {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileNames = await readdir(directory);
  return fileNames.filter((name) => name.endsWith(extension)).map((name) => join(directory, name));
}

/** Returns the `path` and `code` of each source outside node_modules that the source maps list. */
async function readProjectSources(sourceMapFiles) {
  const sourceMaps = await Promise.all(
    sourceMapFiles.map(async (file) => JSON.parse(await readFile(file, "utf8"))),
  );
  const sources = sourceMaps
    .flatMap((map) => map.sources.map((path, index) => ({ path, code: map.sourcesContent[index] })))
    .map(({ path, code }) => ({ path: path.replace(resolve(), ""), code }))
    .filter(({ path }) => !path.includes("node_modules/"));
  assert(
    sources.some(({ path, code }) => path.includes("packages/domain/") && code),
    `No project sources in ${sourceMapFiles.join(", ")}`,
  );
  return sources;
}

async function assertNoSourceMatches(sourceMapFiles, predicate) {
  const matches = (await readProjectSources(sourceMapFiles)).filter(predicate);
  assert.deepEqual(
    matches.map(({ path }) => path),
    [],
  );
}

const isDevOnly = ({ path }) => DEV_ONLY_PATH.test(path);

test("the server bundle from `npm run build` contains no dev or test module", () =>
  assertNoSourceMatches(["dist/server.js.map"], isDevOnly));

for (const platform of ["ios", "android", "web"]) {
  test(`the ${platform} bundle contains no dev or test module`, async () =>
    assertNoSourceMatches(await listBundleFiles(platform, ".map"), isDevOnly));
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle compiles to Hermes bytecode`, { skip: !hasHermesCompiler }, async () => {
    const [bundle] = await listBundleFiles(platform, ".hbc");
    assert.equal((await readFile(bundle)).toString("hex", 0, 8), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle contains no .web module`, async () =>
    assertNoSourceMatches(await listBundleFiles(platform, ".map"), ({ path }) => path.includes(".web.")));

  test(`the ${platform} bundle calls no API that Hermes is known to lack`, async () =>
    assertNoSourceMatches(await listBundleFiles(platform, ".map"), ({ code }) =>
      UNSUPPORTED_IN_HERMES.test(code),
    ));
}
