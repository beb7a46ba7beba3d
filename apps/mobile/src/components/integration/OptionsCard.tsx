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
import { TokenSheet } from "./ConnectSheet";
import { PersonOrNobodySheet } from "./PersonOrNobodySheet";
import { useIntegrationActions } from "./useIntegrationActions";

const WEEKS_BACK = [1, 2, 4, 8, LIMITS.importWeeksBack];

export function OptionsCard({ integration }: { integration: Integration }): ReactNode {
  const { t } = useTranslation();
  const { id, fallback, weeksBack } = integration;
  const [open, setOpen] = useState<"fallback" | "weeksBack" | "token">();
  const { edit } = useIntegrationActions(id);
  const close = (): void => setOpen(undefined);
  const reach = (count: number): string => t("integration.options.weeksBackChoice", { count });
  return (
    <Card rows title={t("integration.options.title")}>
      <Row
        onPress={() => setOpen("fallback")}
        leading={<Icon icon={UserX} />}
        title={t("integration.options.unmatched")}
        note={fallback ? t("integration.options.goTo", fallback) : t("integration.options.skipped")}
      />
      <Row
        onPress={() => setOpen("weeksBack")}
        leading={<Icon icon={CalendarCheck} />}
        title={t("integration.options.weeksBack")}
        note={reach(weeksBack)}
      />
      <Row
        onPress={() => setOpen("token")}
        leading={<Icon icon={KeyRound} />}
        title={t("integration.token.replace")}
        note={t("integration.token.note")}
      />
      {open === "fallback" && (
        <PersonOrNobodySheet
          title={t("integration.options.unmatched")}
          offered={fallback}
          value={fallback?.id ?? null}
          other={{ label: t("integration.options.give"), note: t("integration.options.giveNote") }}
          nobody={{ label: t("integration.options.skip") }}
          onPick={(fallbackUserId) => edit.run({ fallbackUserId })}
          onClose={close}
        />
      )}
      {open === "weeksBack" && (
        <PickerSheet
          title={t("integration.options.weeksBack")}
          options={WEEKS_BACK.map((value) => ({ value, label: reach(value) }))}
          value={weeksBack}
          onPick={(picked) => edit.run({ weeksBack: picked })}
          onClose={close}
        />
      )}
      {open === "token" && <TokenSheet integration={integration} onClose={close} />}
    </Card>
  );
}
