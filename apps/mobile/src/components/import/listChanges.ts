import type { ImportedPerson, OkrImport, PeopleImport } from "@quarterbeat/contract/import";

import type { ImportResult } from "./useImport";

export type ChangeCount = {
  subject: "invitations" | "updatedPeople" | "objectives" | "keyResults" | "teams";
  count: number;
};

function countPeopleChanges({ rows }: PeopleImport): ChangeCount[] {
  const countPeople = (...actions: ImportedPerson["action"][]): number =>
    new Set(rows.filter((row) => actions.includes(row.action)).map((row) => row.email)).size;
  return [
    { subject: "invitations", count: countPeople("invite") },
    { subject: "updatedPeople", count: countPeople("updateInvite", "updateMember") },
  ];
}

function countOkrChanges({ objectives }: OkrImport): ChangeCount[] {
  const keyResults = objectives.flatMap((objective) => objective.keyResults);
  return [
    { subject: "objectives", count: objectives.filter((objective) => objective.isNew).length },
    { subject: "keyResults", count: keyResults.filter((keyResult) => keyResult.isNew).length },
  ];
}

export function listChanges(result: ImportResult): ChangeCount[] {
  const changes = "rows" in result ? countPeopleChanges(result) : countOkrChanges(result);
  return [...changes, { subject: "teams", count: result.newTeams.length }];
}

export function hasChanges(result: ImportResult): boolean {
  return listChanges(result).some(({ count }) => count > 0);
}
