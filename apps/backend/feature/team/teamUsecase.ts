import type { Page } from "@quarterbeat/contract/page";
import type { CreateTeam, EditTeam, Headcount } from "@quarterbeat/contract/team";
import type { TeamId } from "@quarterbeat/domain/ids";
import type { Visibility } from "@quarterbeat/domain/organisation/roles";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";
import { compact } from "es-toolkit";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { canSeeTeam, getVisibleTeam, visibleTeams } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { type Creation, createOnce } from "../../lib/createOnce";
import { toSinglePage } from "../../lib/paging";
import { makeReorganise } from "../company/reorganise";
import { makeInviteRepository } from "../invite/inviteRepository";
import { makeMemberRepository } from "../member/memberRepository";
import { chooseParent } from "./chooseParent";
import { makeTeamRepository, type StoredTeam } from "./teamRepository";

export function makeTeamUsecase(dependencies: Dependencies) {
  const { db, clock, record } = dependencies;
  const teams = makeTeamRepository(db);
  const members = makeMemberRepository(db);
  const invites = makeInviteRepository(db);
  const reorganise = makeReorganise(dependencies);

  async function add(actor: Actor, input: CreateTeam): Promise<StoredTeam | undefined> {
    const parent = chooseParent(actor, input.id, input.parentTeamId);
    const visibility = parent?.visibility === "private" ? "private" : input.visibility;
    const text = t(`team.audit.created.${visibility}`, { name: input.name });
    await record("audited", { actor, area: "teams", text });
    return teams.add({ ...input, companyId: actor.companyId, visibility });
  }

  /** Observers and shared links lose a private team for good: opening it again does not let them back in. */
  async function shutOut({ companyId }: Actor, teamId: TeamId): Promise<string[]> {
    const observers = await members.removeObservers(companyId, teamId);
    await invites.removeObservedTeam(companyId, teamId);
    const links = await invites.revoke(companyId, { teamId, linksOnly: true }, clock.now());
    return compact([
      observers > 0 && t("team.audit.observersLost", { count: observers }),
      links > 0 && t("team.audit.linksRevoked", { count: links }),
    ]);
  }

  async function setVisibility(actor: Actor, team: Team, visibility: Visibility): Promise<Team> {
    if (visibility === team.visibility) return team;
    await teams.save({ ...team, visibility });
    const effects = visibility === "private" ? await shutOut(actor, team.id) : [];
    const text = [t(`team.audit.visibility.${visibility}`, { name: team.name }), ...effects].join(" ");
    await record("audited", { actor, area: "privacy", text });
    return { ...team, visibility };
  }

  async function change(actor: Actor, before: Team, edits: EditTeam): Promise<Team> {
    const { name = before.name, parentTeamId = before.parentTeamId, visibility = before.visibility } = edits;
    const isMoved = parentTeamId !== before.parentTeamId;
    const parent = isMoved ? chooseParent(actor, before.id, parentTeamId) : undefined;
    const team = { ...before, name, parentTeamId };
    await teams.save(team);
    const changes = compact([
      name !== before.name && t("team.audit.renamed", { before: before.name, name }),
      isMoved &&
        (parent
          ? t("team.audit.moved", { name, parent: parent.name })
          : t("team.audit.movedToTop", { name })),
    ]);
    for (const text of changes) await record("audited", { actor, area: "teams", text });

    if (parent?.visibility !== "private") return setVisibility(actor, team, visibility);
    // Whatever comes under a private team starts private there, as a new team would.
    for (const id of actor.tree.subtree(team.id).slice(1))
      await setVisibility(actor, getVisibleTeam(actor, id), "private");
    return setVisibility(actor, team, "private");
  }

  return {
    /** One page: a tree is of no use in parts. A team under a hidden one hangs from the next that shows. */
    list(actor: Actor): Page<Team> {
      const shownParent = ({ id }: Team): TeamId | null =>
        actor.tree.lineage(id).find((above) => above !== id && canSeeTeam(actor, above)) ?? null;
      const data = visibleTeams(actor).map((team) => ({ ...team, parentTeamId: shownParent(team) }));
      return toSinglePage(data);
    },

    async listHeadcounts(actor: Actor): Promise<Page<Headcount>> {
      assertCan(actor, "administer");
      return toSinglePage(await teams.listHeadcounts(actor.companyId));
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

    edit(requester: Actor, id: TeamId, edits: EditTeam): Promise<Team> {
      return reorganise(requester, (actor) => {
        const team = getVisibleTeam(actor, id);
        assertCan(actor, "administer");
        return change(actor, team, edits);
      });
    },
  };
}

export type TeamUsecase = ReturnType<typeof makeTeamUsecase>;
