import { randomUUID } from "node:crypto";

import { weekAt } from "@quarterbeat/domain/time/week";

import { hashPassword } from "../../feature/auth/passwords";
import { makeSessionUsecase } from "../../feature/auth/sessionUsecase";
import { makeUserRepository } from "../../feature/auth/userRepository";
import { clientFor, ok } from "./client";

export const PASSWORD = "correct horse battery";
const passwordHash = hashPassword(PASSWORD);

export const newAddress = (name = "person") =>
  `${name.toLowerCase().replace(/[^a-z]+/g, "")}-${randomUUID().slice(0, 8)}@example.test`;

/** A verified, signed-in account that has no company yet. */
export async function createAccount(
  server,
  { name = "Ada Admin", timezone = "UTC", email = newAddress(name) } = {},
) {
  const user = { id: randomUUID(), name, email, timezone };
  await makeUserRepository(server.db).confirmSignUp({
    ...user,
    passwordHash: await passwordHash,
    createdAt: server.clock.now(),
  });
  const token = await makeSessionUsecase(server.backend.dependencies).begin(user.id, "Test");
  return { ...user, token, account: clientFor(server, token) };
}

/** The account inside a company: `get`, `post` and the rest take paths below /companies/:companyId. */
export function inCompany(server, account, companyId) {
  const client = clientFor(server, account.token, `/companies/${companyId}`);
  const currentWeek = () => weekAt(server.clock.now(), account.timezone);
  const week = (weekStart = currentWeek(), person = account) =>
    ok(client.get(`/weeks/${weekStart}/people/${person.id}`));

  return {
    ...account,
    ...client,
    companyId,
    week,
    async addItem(kind, text, fields = {}) {
      const categoryId = (await week()).categories.find((category) => category.kind === kind).id;
      return ok(
        client.post("/items", { id: randomUUID(), weekStart: currentWeek(), categoryId, text, ...fields }),
      );
    },
    async answerPulse(stars) {
      const { questionId } = (await week()).pulse.find((entry) => entry.isHappiness);
      return ok(client.put(`/weeks/${currentWeek()}/pulse/${questionId}`, { stars }));
    },
    submit: (weekStart = currentWeek()) => ok(client.post(`/weeks/${weekStart}/submit`, {})),
  };
}

/** A company with its admin, who manages its first team. */
export async function createCompany(
  server,
  { name = "Acme Test", quarterStartMonth = 1, founder = {} } = {},
) {
  const id = randomUUID();
  const account = await createAccount(server, founder);
  await ok(account.account.post("/companies", { id, name, quarterStartMonth }));
  const admin = inCompany(server, account, id);
  const { memberships } = await ok(account.account.get("/me"));

  return {
    id,
    admin,
    firstTeamId: memberships[0].teamId,
    addTeam: (teamName, fields = {}) =>
      ok(admin.post("/teams", { id: randomUUID(), name: teamName, visibility: "company", ...fields })),
    /** Invites a new account and joins it. Takes `role`, `teamId`, `observerTeamIds`, `timezone` and `email`. */
    async addPerson(personName, { timezone, email, ...invite } = {}) {
      const { code } = await ok(admin.post("/invites", { id: randomUUID(), role: "member", ...invite }));
      const person = await createAccount(server, { name: personName, timezone, email });
      await ok(person.account.post("/invites/accept", { code }));
      return inCompany(server, person, id);
    },
  };
}
