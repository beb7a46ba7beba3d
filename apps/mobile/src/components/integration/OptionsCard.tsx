import type { Integration } from "@quarterbeat/contract/integration";
import { LIMITS } from "@quarterbeat/domain/limits";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import KeyRound from "lucide-react-native/icons/key-round";
import UserX from "lucide-react-native/icons/user-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { PickerSheet } from "../common/PickerSheet";
import { Row } from "../common/Row";
import { PersonOrNobodySheet } from "./PersonOrNobodySheet";
import { useIntegrationActions } from "./useIntegrationActions";

const WEEKS_BACK = [1, 2, 4, 8, LIMITS.importWeeksBack];

type Props = { integration: Integration; onReplaceToken(): void };

export function OptionsCard({ integration, onReplaceToken }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, fallback, weeksBack } = integration;
  const [openSheet, setOpenSheet] = useState<"fallback" | "weeksBack">();
  const { edit } = useIntegrationActions(id);
  const closeSheet = (): void => setOpenSheet(undefined);
  const formatWeeksBack = (count: number): string => t("integration.options.weeksBackChoice", { count });
  return (
    <Card rows title={t("integration.options.title")}>
      <Row
        onPress={() => setOpenSheet("fallback")}
        leading={<Icon icon={UserX} />}
        title={t("integration.options.unmatched")}
        note={fallback ? t("integration.options.goTo", fallback) : t("integration.options.skipped")}
      />
      <Row
        onPress={() => setOpenSheet("weeksBack")}
        leading={<Icon icon={CalendarCheck} />}
        title={t("integration.options.weeksBack")}
        note={formatWeeksBack(weeksBack)}
      />
      <Row
        onPress={onReplaceToken}
        leading={<Icon icon={KeyRound} />}
        title={t("integration.token.replace")}
        note={t("integration.token.note")}
      />
      {openSheet === "fallback" && (
        <PersonOrNobodySheet
          title={t("integration.options.unmatched")}
          pinnedPerson={fallback && { ...fallback, note: t("integration.options.fallbackNote") }}
          value={fallback?.id ?? null}
          nobodyOption={{ label: t("integration.options.skip") }}
          onPick={(fallbackUserId) => edit.run({ fallbackUserId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "weeksBack" && (
        <PickerSheet
          title={t("integration.options.weeksBack")}
          options={WEEKS_BACK.map((value) => ({ value, label: formatWeeksBack(value) }))}
          value={weeksBack}
          onPick={(picked) => edit.run({ weeksBack: picked })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
