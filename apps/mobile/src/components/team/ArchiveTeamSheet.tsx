import type { TeamRoute } from "@quarterbeat/backend/feature/team/teamRoute";
import { type ArchiveTeam, archiveTeamSchema } from "@quarterbeat/contract/team";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { Team, TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { FormField, FormSheet } from "../common/Form";
import { Select } from "../common/Select";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { teamOptions } from "./teamOptions";

type Props = { tree: TeamTree; team: Team; reporting: number; onClose(): void };

export function ArchiveTeamSheet({
  tree,
  team: { id, name, parentTeamId },
  reporting,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const archive = useAction([ORGANISATION_TOPIC], (api, json: ArchiveTeam) =>
    api<TeamRoute>().teams[":id"].archive.$post({ param: { id }, json }),
  );
  const moveToTeamId = (reporting > 0 && parentTeamId) || undefined;
  const form = useSchemaForm(archiveTeamSchema, { moveToTeamId }, async (values) => {
    await archive.submit(values);
    onClose();
    showToast(t("team.archive.done", { name }));
  });
  const homes = teamOptions(tree).filter(({ value }) => value !== id);
  return (
    <FormSheet
      danger
      form={form}
      title={t("team.archive.question", { name })}
      submitLabel={t("team.archive.title")}
      onClose={onClose}
    >
      <Text>{t("team.archive.body")}</Text>
      {reporting > 0 && (
        <FormField form={form} name="moveToTeamId">
          {(field) => (
            <Select {...field} label={t("team.archive.moveTo", { count: reporting })} options={homes} />
          )}
        </FormField>
      )}
    </FormSheet>
  );
}
