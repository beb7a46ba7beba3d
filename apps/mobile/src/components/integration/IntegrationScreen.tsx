import type { IntegrationRoute } from "@quarterbeat/backend/feature/integration/integrationRoute";
import { INTEGRATIONS_TOPIC, type Integration } from "@quarterbeat/contract/integration";
import Unplug from "lucide-react-native/icons/unplug";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { goBack, useParams } from "../../navigation/go";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Columns } from "../common/Columns";
import { confirm } from "../common/confirm";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { OptionsCard } from "./OptionsCard";
import { PeopleCard } from "./PeopleCard";
import { PreviewCard } from "./PreviewCard";
import { ProjectsCard } from "./ProjectsCard";
import { ProjectsSheet } from "./ProjectsSheet";
import { StateChip, SyncCard } from "./SyncCard";
import { TokenSheet } from "./TokenSheet";
import { hostOf, kindOf } from "./trackerKinds";
import { useIntegrationActions } from "./useIntegrationActions";

function IntegrationDetail({ integration }: { integration: Integration }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [openSheet, setOpenSheet] = useState<"projects" | "token">();
  const { disconnect } = useIntegrationActions(integration.id);
  const hasProjects = integration.projectKeys.length > 0;
  const openTokenSheet = (): void => setOpenSheet("token");
  const closeSheet = (): void => setOpenSheet(undefined);

  async function confirmDisconnect(): Promise<void> {
    if (await confirm(t("integration.disconnect", { returnObjects: true })))
      disconnect.run(undefined, goBack);
  }

  // In one column the preview precedes the accounts, so that a long list does not hide its start button.
  const preview = hasProjects && <PreviewCard integration={integration} />;
  const side = (
    <>
      {isWide && preview}
      <OptionsCard integration={integration} onReplaceToken={openTokenSheet} />
      <Button
        variant="danger"
        icon={Unplug}
        label={t("integration.disconnect.action")}
        busy={disconnect.isRunning}
        onPress={confirmDisconnect}
      />
    </>
  );
  return (
    <Columns side={side}>
      {hasProjects && <SyncCard integration={integration} onReplaceToken={openTokenSheet} />}
      <ProjectsCard integration={integration} onChoose={() => setOpenSheet("projects")} />
      {!isWide && preview}
      {hasProjects && <PeopleCard id={integration.id} />}
      {openSheet === "projects" && <ProjectsSheet integration={integration} onClose={closeSheet} />}
      {openSheet === "token" && <TokenSheet integration={integration} onClose={closeSheet} />}
    </Columns>
  );
}

export function IntegrationScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams<"Integration">();
  const read = useRead({
    key: ["integration", id],
    topics: [INTEGRATIONS_TOPIC],
    fetch: (api) => api<IntegrationRoute>().integrations[":id"].$get({ param: { id } }),
  });
  const integration = read.data;
  return (
    <Screen
      title={
        integration ? t(`integration.kinds.${kindOf(integration)}.name`) : t("settings.Integrations.title")
      }
      subtitle={integration && hostOf(integration)}
      actions={integration && <StateChip integration={integration} />}
    >
      <Loaded read={read}>{(loaded) => <IntegrationDetail integration={loaded} />}</Loaded>
    </Screen>
  );
}
