import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import type { Person } from "@quarterbeat/contract/fields";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { TEAM_ROLES } from "@quarterbeat/domain/organisation/roles";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import { t as translate } from "@quarterbeat/i18n";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { FormField, FormSheet } from "../common/Form";
import { SwitchRow } from "../common/SwitchRow";
import { useSchemaForm } from "../common/useSchemaForm";
import { RoleField } from "../member/RoleField";
import { PersonField } from "./PersonPicker";

const formSchema = z.object({
  person: z.custom<Person>(Boolean, translate("errors.field.required")),
  role: z.enum(TEAM_ROLES),
  isHomeTeam: z.boolean(),
});
type Fields = z.infer<typeof formSchema>;

export function AddPersonSheet({ team, onClose }: { team: Team; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const addPerson = useAction([ORGANISATION_TOPIC], async (api, { person, role, isHomeTeam }: Fields) => {
    const memberApi = api<MemberRoute>().members[":userId"];
    const param = { userId: person.id };
    const member = await bodyOf(memberApi.$get({ param }));
    const teams = [...member.teams.filter(({ teamId }) => teamId !== team.id), { teamId: team.id, role }];
    await memberApi.$patch({ param, json: { teams, homeTeamId: isHomeTeam ? team.id : member.homeTeamId } });
  });
  const form = useSchemaForm(formSchema, { person: undefined, role: "member", isHomeTeam: true }, (fields) =>
    addPerson.submit(fields).then(onClose),
  );

  return (
    <FormSheet
      form={form}
      title={t("team.addPersonTo", { name: team.name })}
      submitLabel={t("common.add")}
      onClose={onClose}
    >
      <FormField form={form} name="person">
        {(field) => <PersonField {...field} label={t("person.title")} />}
      </FormField>
      <FormField form={form} name="role">
        {({ value, onChange }) => <RoleField roles={TEAM_ROLES} value={value} onChange={onChange} />}
      </FormField>
      <FormField form={form} name="isHomeTeam">
        {(field) => (
          <SwitchRow
            {...field}
            title={t("team.makeHome")}
            note={t(field.value ? "member.homeTeamHint" : "team.keepHomeNote")}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
