import type { ArchiveTeam } from "@quarterbeat/contract/team";
import type { TeamId } from "@quarterbeat/domain/ids";
import { moveHome } from "@quarterbeat/domain/organisation/standing";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { getLiveTeam, getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { invalidField, Refusal } from "../../error";
import { makeReorganise } from "../company/reorganise";
import { makeMemberRepository } from "../member/memberRepository";
import { makeRoster } from "../member/roster";
import { makeTeamRepository } from "./teamRepository";

/** An archived team is nobody's home team and has only archived teams below it. Its people still read its past. */
export function makeArchiveUsecase(dependencies: Dependencies) {
  const { db, clock, actors, record } = dependencies;
  const teams = makeTeamRepository(db);
  const members = makeMemberRepository(db);
  const roster = makeRoster(dependencies);
  const reorganise = makeReorganise(dependencies);

  async function rehome(actor: Actor, team: Team, moveToTeamId: TeamId | undefined): Promise<void> {
    const { companyId } = actor;
    const people = await actors.list(companyId, await members.listReporting(companyId, team.id));
    if (people.length === 0) return;
    if (!moveToTeamId || moveToTeamId === team.id)
      throw invalidField("moveToTeamId", t("team.errors.hasPeople"));
    const home = getLiveTeam(actor, moveToTeamId, "moveToTeamId");
    const moved = people.map((person) => moveHome(person, home.id));
    await roster.place(companyId, moved);
    const text = t("team.audit.rehomed", { count: people.length, before: team.name, name: home.name });
    await record("audited", { actor, area: "people", text });
  }

  async function save(actor: Actor, team: Team): Promise<Team> {
    await teams.save(team);
    const text = t(team.archivedAt ? "team.audit.archived" : "team.audit.restored", { name: team.name });
    await record("audited", { actor, area: "teams", text });
    return team;
  }

  return {
    archive(requester: Actor, id: TeamId, { moveToTeamId }: ArchiveTeam): Promise<Team> {
      return reorganise(requester, async (actor) => {
        const team = getVisibleTeam(actor, id);
        assertCan(actor, "administer");
        if (team.archivedAt) return team;
        if (actor.tree.all.some((other) => other.parentTeamId === id && !other.archivedAt))
          throw new Refusal("conflict", t("team.errors.hasSubTeams"));
        await rehome(actor, team, moveToTeamId);
        return save(actor, { ...team, archivedAt: clock.now() });
      });
    },

    restore(requester: Actor, id: TeamId): Promise<Team> {
      return reorganise(requester, async (actor) => {
        const team = getVisibleTeam(actor, id);
        assertCan(actor, "administer");
        const parent = team.parentTeamId && actor.tree.get(team.parentTeamId);
        if (parent?.archivedAt)
          throw new Refusal("conflict", t("team.errors.parentArchived", { name: parent.name }));
        return team.archivedAt ? save(actor, { ...team, archivedAt: null }) : team;
      });
    },
  };
}

export type ArchiveUsecase = ReturnType<typeof makeArchiveUsecase>;
