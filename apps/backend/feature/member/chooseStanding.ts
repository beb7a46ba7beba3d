import type { EditMember } from "@quarterbeat/contract/member";
import {
  homeAmong,
  moveHome,
  observing,
  type Standing,
  seatIn,
} from "@quarterbeat/domain/organisation/standing";
import { t } from "@quarterbeat/i18n";
import { uniqBy } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { assertObservable, getLiveTeam } from "../../access/teams";
import { invalidField } from "../../error";

/** Lays an admin's edits over a person's standing, and checks every team that they name. */
export function chooseStanding(actor: Actor, before: Standing, edits: EditMember): Standing {
  const { role = before.role, observerTeamIds = before.observerTeamIds } = edits;
  if (role === "observer") {
    assertObservable(actor, observerTeamIds);
    return observing(observerTeamIds);
  }

  const teams = uniqBy(edits.teams ?? before.teams, (seat) => seat.teamId);
  for (const { teamId } of teams) if (!seatIn(before, teamId)) getLiveTeam(actor, teamId, "teams");
  const homeTeamId = edits.homeTeamId ?? homeAmong({ ...before, teams }, actor.tree);
  if (!homeTeamId) throw invalidField("homeTeamId", t("member.errors.noTeam"));
  return moveHome(
    { role, homeTeamId, teams, observerTeamIds: [] },
    getLiveTeam(actor, homeTeamId, "homeTeamId").id,
  );
}
