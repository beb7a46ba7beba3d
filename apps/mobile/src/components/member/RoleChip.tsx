import type { Role } from "@quarterbeat/domain/organisation/roles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../common/Chip";

/** Marks everyone who is more, or less, than a member. */
export function RoleChip({ of: role }: { of: Role }): ReactNode {
  const { t } = useTranslation();
  if (role === "member") return null;
  return <Chip tone={role === "observer" ? "neutral" : "accent"} label={t(`common.roles.${role}`)} />;
}
