import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import { type Member, type RestoreMember, restoreMemberSchema } from "@quarterbeat/contract/member";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { homeAmong } from "@quarterbeat/domain/organisation/standing";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { Card } from "../common/Card";
import { FormField, FormSubmit } from "../common/Form";
import { Select } from "../common/Select";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { teamOptions } from "../team/teamOptions";

export function RestoreCard({
  member,
  tree,
  since,
}: {
  member: Member;
  tree: TeamTree;
  since: string;
}): ReactNode {
  const { t } = useTranslation();
  const restore = useAction([ORGANISATION_TOPIC], (api, json: RestoreMember) =>
    api<MemberRoute>().members[":userId"].restore.$post({ param: { userId: member.id }, json }),
  );
  const form = useSchemaForm(
    restoreMemberSchema,
    { homeTeamId: homeAmong(member, tree) ?? undefined },
    async (values) => {
      await restore.submit(values);
      showToast(t("member.restore.done", { name: member.name }));
    },
  );
  return (
    <Card title={t("member.restore.since", { date: since })}>
      <Text tone="neutral">
        {t("member.restore.body", { role: t(`common.roles.${member.overallRole}`) })}
      </Text>
      {member.role !== "observer" && (
        <FormField form={form} name="homeTeamId">
          {(field) => <Select {...field} label={t("member.homeTeam")} options={teamOptions(tree)} />}
        </FormField>
      )}
      <FormSubmit compact form={form} label={t("member.restore.action")} />
    </Card>
  );
}
