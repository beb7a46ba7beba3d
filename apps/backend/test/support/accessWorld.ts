import { clientFor, ok } from "./client";
import { createCompany, inCompany } from "./people";

export const OBSERVERS = ["observer", "otherObserver"];
export const LEADS = ["manager", "managerAbove", "admin"];
export const MEMBERS = ["owner", "teammate", "outsider"];
export const WRITERS = [...MEMBERS, ...LEADS];
export const COLLEAGUES = [...WRITERS, ...OBSERVERS];
/** Those who can see what is written in the owner's team. */
export const TEAM_READERS = ["owner", "teammate", "observer", ...LEADS];
export const SIGNED_IN = [...COLLEAGUES, "stranger", "leaver"];
export const ANYONE = [...SIGNED_IN, "nobody"];

/** A company in which `owner` writes in a team of "team" visibility, with one viewer of every kind. */
export async function createAccessWorld(server) {
  const company = await createCompany(server);
  const division = await company.addTeam("Division");
  const team = await company.addTeam("Product", { visibility: "team", parentTeamId: division.id });
  const otherTeam = await company.addTeam("Sales");
  const invites = {
    owner: { teamId: team.id },
    teammate: { teamId: team.id },
    leaver: { teamId: team.id },
    outsider: { teamId: otherTeam.id },
    manager: { role: "manager", teamId: team.id },
    managerAbove: { role: "manager", teamId: division.id },
    observer: { role: "observer", observerTeamIds: [team.id] },
    otherObserver: { role: "observer", observerTeamIds: [otherTeam.id] },
  };
  const people = Object.fromEntries(
    await Promise.all(
      Object.entries(invites).map(async ([name, invite]) => [name, await company.addPerson(name, invite)]),
    ),
  );
  await ok(company.admin.post(`/members/${people.leaver.id}/deactivate`, {}));
  const stranger = inCompany(server, (await createCompany(server)).admin, company.id);
  const nobody = inCompany(server, { ...stranger, token: undefined, account: clientFor(server) }, company.id);
  return { server, company, division, team, otherTeam, ...people, admin: company.admin, stranger, nobody };
}
