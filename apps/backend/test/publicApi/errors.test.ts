import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { addObjective, postObjective } from "../../feature/goal/test/goals";
import { clientFor } from "../support/client";
import { createCompany, newAddress, PASSWORD } from "../support/people";
import { serverForTests } from "../support/serverForTests";
import { NEXT_WEEK } from "../support/testServer";

const server = serverForTests();
const post = (path, body) => clientFor(server).post(path, body);

async function signUp() {
  const login = { email: newAddress(), password: PASSWORD };
  await post("/auth/sign-up", { ...login, name: "Ada", timezone: "UTC" });
  return login;
}

const CASES = [
  [400, "invalid_input", "a missing field", ({ admin }) => admin.post("/items", {})],
  [
    400,
    "invalid_code",
    "a wrong code",
    async () => post("/auth/verify", { ...(await signUp()), code: "000000" }),
  ],
  [401, "unauthenticated", "a missing token", () => clientFor(server).get("/me")],
  [
    401,
    "wrong_password",
    "a wrong password",
    ({ admin }) => post("/auth/sign-in", { email: admin.email, password: "a guess" }),
  ],
  [
    401,
    "wrong_password",
    "an unknown address",
    () => post("/auth/sign-in", { email: newAddress(), password: PASSWORD }),
  ],
  [
    401,
    "wrong_password",
    "an unverified address with a wrong password",
    async () => post("/auth/sign-in", { ...(await signUp()), password: "a guess" }),
  ],
  [403, "email_unverified", "an unverified address", async () => post("/auth/sign-in", await signUp())],
  [
    403,
    "forbidden",
    "a member on an admin's route",
    async (company) => (await company.addPerson("Mina")).get("/audit-log"),
  ],
  [404, "not_found", "an unknown id", ({ admin }) => admin.get(`/items/${randomUUID()}`)],
  [404, "not_found", "an unknown route", ({ admin }) => admin.account.get("/unknown")],
  [409, "week_locked", "a future week", ({ admin }) => admin.post(`/weeks/${NEXT_WEEK}/submit`, {})],
  [
    409,
    "objective_cycle",
    "an objective as its own parent",
    async ({ admin }) => {
      const { id } = await addObjective(admin);
      return admin.patch(`/objectives/${id}`, { parentId: id });
    },
  ],
  [
    409,
    "invalid_parent",
    "a personal objective as a parent",
    async ({ admin }) => postObjective(admin, { parentId: (await addObjective(admin)).id }),
  ],
  [409, "last_admin", "the only admin leaving", ({ admin }) => admin.post("/leave")],
  [
    409,
    "id_taken",
    "the id of another person's record",
    async (company) => {
      const { id } = await addObjective(company.admin);
      return postObjective(await company.addPerson("Mina"), { id });
    },
  ],
  [
    413,
    "too_large",
    "a body above 256 KB",
    ({ admin }) => admin.post("/items", { text: "x".repeat(262_144) }),
  ],
  [
    429,
    "rate_limited",
    "the seventh code request in an hour",
    async ({ admin: { email } }) => {
      for (let count = 0; count < 6; count++) await post("/auth/forgot-password", { email });
      return post("/auth/forgot-password", { email });
    },
  ],
];

test.each(CASES)("%i %s is the response to %s", async (status, code, _cause, sendRequest) => {
  expect(await sendRequest(await createCompany(server))).toMatchObject({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
});

test("invalid_input names each invalid field", async () => {
  const { body } = await post("/auth/sign-in", { email: "ada" });
  expect(Object.keys(body.error.fields)).toEqual(["email", "password"]);
});
