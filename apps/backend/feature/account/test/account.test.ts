import { isTimezone } from "@quarterbeat/domain/time/calendar";
import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createAccount } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { makeAccountUsecase } from "../accountUsecase";

const server = serverForTests();

test("the profile takes any listed time zone, and nothing that is not one", async () => {
  const { account } = await createAccount(server);
  const { data } = await ok(account.get("/timezones"));
  expect(data.filter(({ name }) => !isTimezone(name))).toEqual([]);
  const timezone = data.find(({ places }) => places.includes("Mumbai")).name;
  await ok(account.patch("/me", { timezone }));
  expect((await ok(account.get("/me"))).user).toMatchObject({ name: "Ada Admin", timezone: "Asia/Kolkata" });
  expect(await outcome(account.patch("/me", { timezone: "Mars/Olympus" }))).toBe("400 invalid_input");
});

test("a change of time zone does not undo a concurrent change of name", async () => {
  const userBeforeRename = await createAccount(server);
  await ok(userBeforeRename.account.patch("/me", { name: "Renamed" }));
  await makeAccountUsecase(server.backend.dependencies).editProfile(userBeforeRename, {
    timezone: "Asia/Tokyo",
  });

  const { user } = await ok(userBeforeRename.account.get("/me"));
  expect(user).toMatchObject({ name: "Renamed", timezone: "Asia/Tokyo" });
});
