import type { Role } from "@quarterbeat/domain/organisation/roles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Select } from "../common/Select";

type Props<Choice> = { roles: readonly Choice[]; value: Choice; onChange(role: Choice): void };

export function RoleField<Choice extends Role>({ roles, ...field }: Props<Choice>): ReactNode {
  const { t } = useTranslation();
  const describe = (role: Role): Record<"label" | "note", string> => ({
    label: t(`common.roles.${role}`),
    note: t(`member.roleNotes.${role}`),
  });
  return (
    <Select
      {...field}
      label={t("member.role")}
      hint={describe(field.value).note}
      options={roles.map((value) => ({ value, ...describe(value) }))}
    />
  );
}
