import type { TeamId } from "@quarterbeat/domain/ids";
import { PEOPLE_HEADINGS, type PeopleSheetColumn } from "@quarterbeat/domain/import/columns";
import { liveSeats, type Standing } from "@quarterbeat/domain/organisation/standing";
import { mapValues, partition, pick, sortBy, uniqBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import type { Database } from "../../infra/database/database";
import { type CsvValue, encodeCsv } from "../../infra/spreadsheet/csvWriter";
import { getTeamPath } from "../../query/teamPath";
import { makeImportRepository } from "../import/importRepository";
import { toStanding } from "../invite/inviteStanding";

type ListedPerson = Standing & { email: string | null; name: string | null };
type PersonRecord = Partial<Record<PeopleSheetColumn, CsvValue>>;

/** One record for each of the person's teams, the home team first. */
function toRecords(actor: Actor, person: ListedPerson): PersonRecord[] {
  function toRecord(role: string, teamId?: TeamId): PersonRecord {
    const team = teamId && {
      team: getTeamPath(actor, teamId),
      visibility: actor.tree.get(teamId)?.visibility,
    };
    return { email: person.email, name: person.name, role, ...team };
  }

  if (person.role === "observer") {
    const teamIds = person.observerTeamIds.filter((teamId) => !actor.tree.get(teamId)?.archivedAt);
    return teamIds.length > 0
      ? teamIds.map((teamId) => toRecord("observer", teamId))
      : [toRecord("observer")];
  }
  const seats = partition(liveSeats(person, actor.tree), (seat) => seat.teamId === person.homeTeamId).flat();
  return seats.map((seat) => {
    const roles = [person.role, seat.role].filter((role) => role !== "member");
    return toRecord(roles.join(", ") || "member", seat.teamId);
  });
}

/** Writes active members and invitees in the people import's own columns. */
export function encodePeople(db: Database, actor: Actor): AsyncGenerator<Buffer> {
  async function* generateRecords(): AsyncGenerator<PersonRecord[]> {
    const { members, invites } = await makeImportRepository(db).readPeople(actor);
    const people: ListedPerson[] = [
      ...members.filter((member) => member.active),
      ...invites.map((invite) => ({ ...invite, ...toStanding(invite) })),
    ];
    const sorted = sortBy(
      uniqBy(people, (person) => person.email),
      ["email"],
    );
    yield sorted.flatMap((person) => toRecords(actor, person));
  }
  const columns = pick(PEOPLE_HEADINGS, ["email", "name", "team", "role", "visibility"]);
  return encodeCsv(
    mapValues(columns, ([heading]) => heading),
    generateRecords(),
  );
}
