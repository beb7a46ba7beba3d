import { randomInt } from "node:crypto";

import getPort, { portNumbers } from "get-port";

/** The kernel assigns ports from 32768 up to outgoing connections, which could take one before we bind it. */
export function findFreePort(): Promise<number> {
  return getPort({ host: "127.0.0.1", port: portNumbers(randomInt(11_000, 32_000), 32_767) });
}
