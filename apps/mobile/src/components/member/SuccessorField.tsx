import type { UserId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PersonIdField } from "../team/PersonIdField";

type Props = { except: UserId; onChange(successorId: UserId): void; error: string | undefined };

export function SuccessorField(field: Props): ReactNode {
  const { t } = useTranslation();
  return <PersonIdField {...field} label={t("member.successor")} hint={t("member.successorHint")} />;
}
