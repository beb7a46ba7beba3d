import type { IntegrationRoute } from "@quarterbeat/backend/feature/integration/integrationRoute";
import { INTEGRATIONS_TOPIC, type Integration } from "@quarterbeat/contract/integration";
import Unplug from "lucide-react-native/icons/unplug";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { goBack, useParams } from "../../navigation/go";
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
import { hostOf, kindOf } from "./trackerKinds";
import { useIntegrationActions } from "./useIntegrationActions";

function IntegrationDetail({ integration }: { integration: Integration }): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { disconnect } = useIntegrationActions(integration.id);
  const hasProjects = integration.projectKeys.length > 0;

  async function askToDisconnect(): Promise<void> {
    if (await confirm(t("integration.disconnect", { returnObjects: true })))
      disconnect.run(undefined, goBack);
  }

  const side = (
    <>
      {hasProjects && <PreviewCard integration={integration} />}
      <OptionsCard integration={integration} />
      <Button
        variant="danger"
        icon={Unplug}
        label={t("integration.disconnect.action")}
        busy={disconnect.isRunning}
        onPress={askToDisconnect}
      />
    </>
  );
  return (
    <Columns side={side}>
      {hasProjects && <SyncCard integration={integration} />}
      <ProjectsCard integration={integration} onChoose={() => setIsChoosing(true)} />
      {hasProjects && <PeopleCard id={integration.id} />}
      {isChoosing && <ProjectsSheet integration={integration} onClose={() => setIsChoosing(false)} />}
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
