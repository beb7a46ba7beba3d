import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";

import { clientFor, outcome } from "../../../test/support/client";
import { createAccount, PASSWORD } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { buildTokenRequest } from "../../apiToken/test/apiTokens";
import { makeAuthUsecase } from "../authUsecase";
import { makeMailedCodes } from "../mailedCodes";

const server = serverForTests();

async function isBlockingAnotherQuery() {
  const { rowCount } = await server.db.execute(
    sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return rowCount > 0;
}

/** Resets the password, and commits only once the request has finished or is waiting for that commit. */
async function sendDuringPasswordReset({ email }, sendRequest) {
  const { dependencies } = server.backend;
  const code = await makeMailedCodes(dependencies).issue(email, "reset");
  let isFinished = false;
  let request = null;
  await dependencies.transaction(async () => {
    await makeAuthUsecase(dependencies).resetPassword({ email, code, password: "a new password" }, "Test");
    request = sendRequest().finally(() => {
      isFinished = true;
    });
    await vi.waitUntil(() => isFinished || isBlockingAnotherQuery(), { timeout: 20_000 });
  });
  return request;
}

const REQUESTS_WITH_OLD_PASSWORD = {
  "signing in": ({ email }) => clientFor(server).post("/auth/sign-in", { email, password: PASSWORD }),
  "creating an API token": ({ account }) => account.post("/me/api-tokens", buildTokenRequest()),
  "changing the password": ({ account }) =>
    account.put("/me/password", { password: PASSWORD, newPassword: "another password" }),
  "deleting the account": ({ account }) => account.post("/me/delete", { password: PASSWORD }),
};

test.each(Object.entries(REQUESTS_WITH_OLD_PASSWORD))(
  "%s with the old password gets 401 during a password reset",
  async (_name, sendRequest) => {
    const person = await createAccount(server);
    expect(await outcome(sendDuringPasswordReset(person, () => sendRequest(person)))).toBe(
      "401 wrong_password",
    );
  },
);
