import type { Page } from "@quarterbeat/contract/page";
import type { CreateTeam } from "@quarterbeat/contract/team";
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { getVisibleTeam, visibleTeams } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeReorganise } from "../company/reorganise";
import { makeTeamRepository, type StoredTeam } from "./teamRepository";

export function makeTeamUsecase(dependencies: Dependencies) {
  const teams = makeTeamRepository(dependencies.db);
  const reorganise = makeReorganise(dependencies);

  function add(actor: Actor, input: CreateTeam): Promise<StoredTeam | undefined> {
    const parent = input.parentTeamId ? getVisibleTeam(actor, input.parentTeamId) : undefined;
    if (parent && actor.tree.lineage(parent.id).length >= LIMITS.teamDepth) {
      throw new Refusal("invalid_parent", t("team.errors.tooDeep", { levels: LIMITS.teamDepth }));
    }
    const visibility = parent?.visibility === "private" ? "private" : input.visibility;
    return teams.add({ ...input, companyId: actor.companyId, visibility });
  }

  return {
    /** One page: a tree is of no use in parts. */
    list(actor: Actor): Page<Team> {
      return { data: visibleTeams(actor), nextCursor: null };
    },

    create(requester: Actor, input: CreateTeam): Promise<Creation<Team>> {
      return reorganise(requester, (actor) => {
        assertCan(actor, "administer");
        return createOnce({
          find: () => teams.find(input.id),
          isOwn: (team) => team.companyId === actor.companyId,
          create: () => add(actor, input),
        });
      });
    },
  };
}

export type TeamUsecase = ReturnType<typeof makeTeamUsecase>;
