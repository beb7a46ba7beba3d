import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import { type EditMember, handOverSchema, type Member } from "@quarterbeat/contract/member";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { COMPANY_ROLES } from "@quarterbeat/domain/organisation/roles";
import type { Standing } from "@quarterbeat/domain/organisation/standing";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useAction } from "../../api/useAction";
import { useSession } from "../../session/useSession";
import { Card } from "../common/Card";
import { confirm } from "../common/confirm";
import { FormField, FormSubmit } from "../common/Form";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { ObservedTeamsField } from "../team/ObservedTeamsField";
import { RoleField } from "./RoleField";
import { SeatsField } from "./SeatsField";
import { SuccessorField } from "./SuccessorField";

// Role and teams depend on one another, so they are one field. Nothing in it is typed by hand.
const formSchema = handOverSchema.extend({ standing: z.custom<Standing>() });

export function StandingCard({ member, tree }: { member: Member; tree: TeamTree }): ReactNode {
  const { t } = useTranslation();
  const isSelf = useSession().user.id === member.id;
  const save = useAction([ORGANISATION_TOPIC], (api, json: EditMember) =>
    api<MemberRoute>().members[":userId"].$patch({ param: { userId: member.id }, json }),
  );
  const stepDown = {
    title: t("member.stepDown.question"),
    body: t("member.stepDown.body"),
    action: t("member.stepDown.confirm"),
  };
  const form = useSchemaForm(formSchema, { standing: member, successorId: undefined }, async (chosen) => {
    if (isSelf && chosen.standing.role !== "admin" && !(await confirm(stepDown))) return;
    await save.submit({ ...chosen.standing, successorId: chosen.successorId });
    showToast(t("common.saved"));
  });
  const standing = useWatch({ control: form.control, name: "standing" });
  const change = (changes: Partial<Standing>): void => form.setValue("standing", { ...standing, ...changes });

  return (
    <Card>
      <RoleField roles={COMPANY_ROLES} value={standing.role} onChange={(role) => change({ role })} />
      {standing.role === "observer" ? (
        <ObservedTeamsField
          value={standing.observerTeamIds}
          onChange={(observerTeamIds) => change({ observerTeamIds })}
        />
      ) : (
        <SeatsField tree={tree} standing={standing} onChange={change} />
      )}
      {standing.role === "observer" && member.role !== "observer" && (
        <FormField form={form} name="successorId" shouldUnregister>
          {(field) => <SuccessorField {...field} except={member.id} />}
        </FormField>
      )}
      <FormSubmit compact form={form} label={t("common.save")} />
    </Card>
  );
}
