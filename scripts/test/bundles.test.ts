import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { before, test } from "node:test";

import { exportApp } from "../exportApp";

const OUTPUT = resolve(".cache/bundles");
const HERMES_MAGIC = "c61fbc03c103191f";
// Hermes's compiler is not published for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");
const NOT_IN_HERMES =
  /\.toSorted\(|(Object|Map)\.groupBy\(|Array\.fromAsync\(|Intl\.(RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|Locale)\b|dayjs\/plugin\/timezone/;

before(() =>
  exportApp(OUTPUT, ["--platform", "all", "--source-maps", ...(hasHermesCompiler ? [] : ["--no-bytecode"])]),
);

async function filesOf(platform, ending) {
  const folder = join(OUTPUT, "_expo/static/js", platform);
  return (await readdir(folder)).filter((name) => name.endsWith(ending)).map((name) => join(folder, name));
}

/** The project's own files in a bundle, as its source maps list them. */
async function ownSources(mapFiles) {
  const maps = await Promise.all(mapFiles.map(async (file) => JSON.parse(await readFile(file, "utf8"))));
  const sources = maps
    .flatMap((map) => map.sources.map((path, index) => ({ path, code: map.sourcesContent[index] })))
    .map(({ path, code }) => ({ path: path.replace(resolve(), ""), code }))
    .filter(({ path }) => !path.includes("node_modules/"));
  assert(sources.some(({ path, code }) => path.includes("packages/domain/") && code));
  return sources;
}

async function assertNoStandIns(mapFiles) {
  const paths = (await ownSources(mapFiles)).map(({ path }) => path);
  assert.deepEqual(
    paths.filter((path) => /(^|\/)(dev|test|e2e|bench)\//.test(path)),
    [],
  );
}

test("the server holds nothing from dev/ or test/", () => assertNoStandIns(["dist/server.js.map"]));

for (const platform of ["ios", "android", "web"])
  test(`the ${platform} app holds nothing from dev/ or test/`, async () =>
    assertNoStandIns(await filesOf(platform, ".map")));

for (const platform of ["ios", "android"]) {
  test(`the ${platform} app compiles to Hermes bytecode`, { skip: !hasHermesCompiler }, async () => {
    const [bundle] = await filesOf(platform, ".hbc");
    assert.equal((await readFile(bundle)).toString("hex", 0, 8), HERMES_MAGIC);
  });

  test(`the ${platform} app has no browser file, and calls nothing that Hermes is known to lack`, async () => {
    const sources = await ownSources(await filesOf(platform, ".map"));
    const unfit = sources.filter(({ path, code }) => path.includes(".web.") || NOT_IN_HERMES.test(code));
    assert.deepEqual(
      unfit.map(({ path }) => path),
      [],
    );
  });
}
