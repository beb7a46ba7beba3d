import type { TeamRoute } from "@quarterbeat/backend/feature/team/teamRoute";
import { type CreateTeam, createTeamSchema } from "@quarterbeat/contract/team";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { newId, type TeamId, teamIdSchema } from "@quarterbeat/domain/ids";
import type { Team, TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { FormField, FormSheet, FormText } from "../common/Form";
import { Notice } from "../common/Notice";
import { Select } from "../common/Select";
import { useSchemaForm } from "../common/useSchemaForm";
import { teamOptions } from "./teamOptions";
import { VISIBILITY_LOOKS } from "./VisibilityChip";
import { VisibilityField } from "./VisibilityField";

type Props = { tree: TeamTree; team?: Team; parentTeamId?: TeamId | null; onClose(): void };

/** Edits `team`, or without one, creates a team. */
export function TeamFormSheet({ tree, team, parentTeamId = null, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const save = useAction([ORGANISATION_TOPIC], async (api, json: CreateTeam) => {
    const { teams } = api<TeamRoute>();
    await (team ? teams[":id"].$patch({ param: { id: team.id }, json }) : teams.$post({ json }));
  });
  const form = useSchemaForm(
    createTeamSchema,
    team ?? { id: newId(teamIdSchema), name: "", visibility: "company", parentTeamId },
    (values) => save.submit(values).then(onClose),
  );

  const chosenId = useWatch({ control: form.control, name: "parentTeamId" });
  const newParent = tree.all.find(({ id }) => id === chosenId && id !== team?.parentTeamId);
  const below = new Set(team && tree.subtree(team.id));
  const parents = [
    { value: null, label: t("team.noParent") },
    ...teamOptions(tree, ({ id, archivedAt }) => id === team?.parentTeamId || !(archivedAt || below.has(id))),
  ];

  return (
    <FormSheet
      form={form}
      title={t(team ? "team.edit" : "team.new")}
      submitLabel={team ? undefined : t("team.create")}
      onClose={onClose}
    >
      <FormText autoFocus={!team} form={form} name="name" label={t("team.name")} autoCapitalize="words" />
      <FormField form={form} name="parentTeamId">
        {(field) => <Select {...field} label={t("team.parent")} options={parents} />}
      </FormField>
      {newParent?.visibility === "private" ? (
        <Notice
          {...VISIBILITY_LOOKS.private}
          text={t("team.visibility.underPrivate", { name: newParent.name })}
        />
      ) : (
        <FormField form={form} name="visibility">
          {(field) => <VisibilityField {...field} saved={team?.visibility} />}
        </FormField>
      )}
    </FormSheet>
  );
}
