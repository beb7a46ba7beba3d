import { fork } from "node:child_process";
import { once } from "node:events";

import { onTestFinished } from "vitest";

const HEAP_LIMIT_MEGABYTES = 192;
/** Buffers are outside the heap, so the resident set size is checked too. */
const RSS_LIMIT_MEGABYTES = 512;

/**
 * Imports a function in a child process with limited memory, which exits when the test ends.
 * Await each call before the next. Arguments and results are copied by structured clone.
 * A call rejects if the function throws (with the error's own properties) or exceeds a limit.
 */
export function importUnderMemoryCap(moduleUrl: URL, exportName: string) {
  const child = fork(new URL("./memoryCapChild.ts", import.meta.url), [moduleUrl.href, exportName], {
    execArgv: ["--import", "tsx", `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`],
    serialization: "advanced",
  });
  const exit = new AbortController();
  child.once("exit", (code, signal) => exit.abort(`${exportName} ended its process: ${signal ?? code}`));
  onTestFinished(() => void child.kill("SIGKILL"));
  const ready = once(child, "message", { signal: exit.signal });

  return async (...args: unknown[]) => {
    await ready;
    child.send(args);
    const [{ result, error, rssMegabytes }] = await once(child, "message", { signal: exit.signal });
    if (rssMegabytes > RSS_LIMIT_MEGABYTES)
      throw new Error(`${exportName} used ${rssMegabytes} MB; the limit is ${RSS_LIMIT_MEGABYTES} MB`);
    if (error) throw Object.assign(new Error(), error);
    return result;
  };
}
