import { randomUUID } from "node:crypto";

import type { Backend } from "@quarterbeat/backend/backend";
import { orNotFound } from "@quarterbeat/backend/error";
import { hashPassword } from "@quarterbeat/backend/feature/auth/passwords";
import { makeSessionUsecase } from "@quarterbeat/backend/feature/auth/sessionUsecase";
import { makeUserRepository } from "@quarterbeat/backend/feature/auth/userRepository";
import { meSchema } from "@quarterbeat/contract/account";
import { API_ROOT } from "@quarterbeat/contract/http";
import {
  companyIdSchema,
  newId,
  type TeamId,
  teamIdSchema,
  type UserId,
  userIdSchema,
} from "@quarterbeat/domain/ids";

import {
  addressOf,
  type CastMember,
  COLLEAGUES,
  FOUNDER,
  SAMPLE_PASSWORD,
  TEAMS,
  type TeamName,
} from "./cast";
import type { Sample, SamplePerson } from "./story";

type Account = { id: UserId; call: SamplePerson["call"] };

async function openAccount({ dependencies }: Backend, { name, timezone }: CastMember): Promise<Account> {
  const { db, clock, settings } = dependencies;
  const id = newId(userIdSchema);
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  await makeUserRepository(db).confirmSignUp({
    id,
    name,
    timezone,
    email: addressOf(name),
    passwordHash,
    createdAt: clock.now(),
  });
  const token = await makeSessionUsecase(dependencies).begin(id, "");
  return {
    id,
    async call(method, path, body) {
      const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
      const response = await fetch(`http://127.0.0.1:${settings.PORT}${API_ROOT}${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`${name}: ${method} ${path}: ${await response.text()}`);
      return response.status === 204 ? undefined : response.json();
    },
  };
}

export async function foundCompany(backend: Backend): Promise<Sample> {
  const companyId = newId(companyIdSchema);
  const inCompany = (person: CastMember, { id, call }: Account): SamplePerson => ({
    ...person,
    id,
    call: (method, path, body) => call(method, `/companies/${companyId}${path}`, body),
  });

  const founder = await openAccount(backend, FOUNDER);
  await founder.call("POST", "/companies", { id: companyId, name: "Harbor Labs", quarterStartMonth: 1 });
  const admin = inCompany(FOUNDER, founder);
  const { memberships } = meSchema.parse(await founder.call("GET", "/me"));

  const teamIds = new Map<TeamName, TeamId>([[FOUNDER.team, orNotFound(memberships[0]?.teamId)]]);
  const teamId = (name: TeamName): TeamId => orNotFound(teamIds.get(name));
  for (const { name, parent, visibility } of TEAMS) {
    teamIds.set(name, newId(teamIdSchema));
    await admin.call("POST", "/teams", { id: teamId(name), name, visibility, parentTeamId: teamId(parent) });
  }

  const everyone = [admin];
  for (const colleague of COLLEAGUES) {
    const invite = await admin.call("POST", "/invites", {
      id: randomUUID(),
      email: addressOf(colleague.name),
      role: colleague.role,
      teamId: teamId(colleague.team),
    });
    const account = await openAccount(backend, colleague);
    await account.call("POST", "/invites/accept", Object(invite));
    everyone.push(inCompany(colleague, account));
  }

  return {
    backend,
    companyId,
    admin,
    teamId,
    people: everyone.filter(({ role }) => role !== "observer"),
    person: (firstName) => orNotFound(everyone.find(({ name }) => name.startsWith(firstName))),
  };
}
