import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type TeamListControl, TeamListField } from "./TeamListField";

export function ObservedTeamsField(control: TeamListControl): ReactNode {
  const { t } = useTranslation();
  return (
    <TeamListField
      {...control}
      label={t("team.observed")}
      hint={t("team.observedHint")}
      isOffered={(team) => team.visibility !== "private"}
    />
  );
}
