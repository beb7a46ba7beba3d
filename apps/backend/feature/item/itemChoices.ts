import type { CategoryId, KeyResultId, TeamId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { placeIn } from "../../access/audience";
import { isOnFormOf, writingTeamIds } from "../../access/reportForm";
import { getVisibleTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound, Refusal } from "../../error";
import { makeReportFormRepository, type StoredCategory } from "../reportForm/reportFormRepository";
import { makeItemRepository, type StoredItem } from "./itemRepository";

/** Checks the records that an author names in an item, as strictly as ids in a path. */
export function makeItemChoices({ db }: Dependencies) {
  const items = makeItemRepository(db);
  const reportForm = makeReportFormRepository(db);

  return {
    async category(actor: Actor, id: CategoryId): Promise<StoredCategory> {
      const category = await reportForm.findCategory(actor.companyId, id);
      if (!category || !isOnFormOf(actor, category))
        throw new Refusal("not_found", t("item.errors.noCategory"));
      if (!category.active)
        throw invalidField("categoryId", t("item.errors.categoryOff", { name: category.name }));
      return category;
    },

    /** A team's own category holds only that team's items. */
    team(
      actor: Actor,
      teamId: TeamId | null,
      category: StoredCategory,
    ): Pick<StoredItem, "teamId" | "writtenInPrivate"> {
      const team = getVisibleTeam(actor, orNotFound(teamId));
      if (!writingTeamIds(actor).includes(team.id))
        throw new Refusal("forbidden", t("item.errors.notYourTeam", { team: team.name }));
      if (category.teamId && category.teamId !== team.id)
        throw invalidField("teamId", t("item.errors.otherTeamsCategory", { name: category.name }));
      return placeIn(actor, team.id);
    },

    async keyResult(actor: Actor, id: KeyResultId | null | undefined): Promise<KeyResultId | null> {
      if (id && !(await items.isKeyResultVisible(actor, id)))
        throw new Refusal("not_found", t("item.errors.noKeyResult"));
      return id ?? null;
    },
  };
}
