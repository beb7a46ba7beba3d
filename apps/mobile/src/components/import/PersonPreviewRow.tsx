import type { ImportedPerson } from "@quarterbeat/contract/import";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme/theme";
import { Chip } from "../common/Chip";
import { Row } from "../common/Row";

const ACTION_TONES: Partial<Record<ImportedPerson["action"], Tone>> = {
  invite: "good",
  updateInvite: "accent",
  updateMember: "accent",
  skipDeactivated: "warn",
};

export function PersonPreviewRow({ person }: { person: ImportedPerson }): ReactNode {
  const { t } = useTranslation();
  const { name, email, team, role, action } = person;
  return (
    <Row
      title={name || email}
      note={[name && email, t(`common.roles.${role}`), team].filter(Boolean).join(" · ")}
      trailing={<Chip tone={ACTION_TONES[action]} label={t(`import.actions.${action}`)} />}
    />
  );
}
