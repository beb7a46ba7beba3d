import type { CompanyRoute } from "@quarterbeat/backend/feature/company/companyRoute";
import { SETUP_STEPS, SETUP_TOPIC, type SetupStep } from "@quarterbeat/contract/company";
import type { Destination } from "@quarterbeat/contract/links";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import { weekTopic } from "@quarterbeat/contract/week";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Rocket from "lucide-react-native/icons/rocket";
import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { useRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";

// The last step is taken on the screen that shows the checklist.
const DESTINATIONS: Partial<Record<SetupStep, Destination>> = {
  teams: ["Teams"],
  invite: ["Invites"],
  objective: ["Okrs"],
};

/** For admins, until every step is done. Without a column of its own it shows only the next step. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { user, can } = useMember();
  const { data } = useRead({
    key: ["setup"],
    topics: [SETUP_TOPIC, PEOPLE_TOPIC, weekTopic(user.id)],
    enabled: can.administer,
    keepOffline: true,
    fetch: (api) => api<CompanyRoute>().setup.$get(),
  });
  const dismiss = useAction([SETUP_TOPIC], (api) => api<CompanyRoute>().setup.$delete());

  const left = SETUP_STEPS.filter((step) => !data?.done[step]);
  const [next] = left;
  if (!can.administer || !data || data.dismissed || !next) return null;
  const hide = (
    <IconButton icon={X} label={t("company.setup.dismiss")} onPress={() => dismiss.run()} className="-mr-3" />
  );
  const importRow = !(data.done.invite && data.done.objective) && (
    <Row
      to={["Import", { kind: data.done.invite ? "okrs" : "people" }]}
      leading={<Icon icon={Upload} colour="accent" size={isWide ? 22 : 18} />}
      title={t("import.fromSpreadsheet")}
      note={t("import.fromSpreadsheetNote")}
    />
  );

  if (!isWide) {
    return (
      <Card rows>
        <View className="flex-row items-center gap-4">
          <View className="flex-1">
            <Row
              to={DESTINATIONS[next]}
              leading={<Icon icon={Rocket} colour="accent" />}
              title={t(`company.setup.${next}.title`)}
              note={t("company.setup.left", { count: left.length })}
            />
          </View>
          {hide}
        </View>
        {!data.done.invite && importRow}
      </Card>
    );
  }
  return (
    <Card rows title={t("company.setup.title")} action={hide}>
      {SETUP_STEPS.map((step) => (
        <Row
          key={step}
          to={DESTINATIONS[step]}
          leading={
            data.done[step] ? (
              <Icon icon={CircleCheck} colour="good" size={22} />
            ) : (
              <Icon icon={Circle} size={22} />
            )
          }
          title={t(`company.setup.${step}.title`)}
          note={data.done[step] ? t("common.done") : t(`company.setup.${step}.note`)}
        />
      ))}
      {importRow}
    </Card>
  );
}
