import type { IntegrationRoute } from "@quarterbeat/backend/feature/integration/integrationRoute";
import { INTEGRATIONS_TOPIC, type Integration } from "@quarterbeat/contract/integration";
import Plug from "lucide-react-native/icons/plug";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { ConnectSheet } from "./ConnectSheet";
import { StateChip, useLastSync } from "./SyncCard";
import { hostOf, kindOf, TRACKER_KINDS, TRACKERS, type TrackerKind } from "./trackerKinds";

function IntegrationRow({ integration }: { integration: Integration }): ReactNode {
  const { t } = useTranslation();
  const kind = kindOf(integration);
  const lastSync = useLastSync(integration);
  return (
    <Row
      to={["Integration", { id: integration.id }]}
      leading={<Icon icon={TRACKERS[kind].icon} />}
      title={t(`integration.kinds.${kind}.name`)}
      note={`${hostOf(integration)}\n${lastSync}`}
      trailing={<StateChip integration={integration} />}
    />
  );
}

export function IntegrationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [connecting, setConnecting] = useState<TrackerKind>();
  const read = useRead({
    key: ["integrations"],
    topics: [INTEGRATIONS_TOPIC],
    fetch: (api) => api<IntegrationRoute>().integrations.$get(),
  });
  return (
    <Screen narrow title={t("settings.Integrations.title")} subtitle={t("settings.Integrations.note")}>
      <Loaded read={read} skeletonCards={2}>
        {({ data }) => (
          <>
            {data.length > 0 ? (
              <Card rows title={t("integration.connected")}>
                {data.map((integration) => (
                  <IntegrationRow key={integration.id} integration={integration} />
                ))}
              </Card>
            ) : (
              <EmptyState
                icon={Plug}
                title={t("integration.empty.title")}
                body={t("integration.empty.body")}
              />
            )}
            <Card rows title={t("integration.connect.heading")}>
              {TRACKER_KINDS.map((kind) => (
                <Row
                  key={kind}
                  onPress={() => setConnecting(kind)}
                  leading={<Icon icon={TRACKERS[kind].icon} />}
                  title={t(`integration.kinds.${kind}.name`)}
                  note={t(`integration.kinds.${kind}.note`)}
                />
              ))}
            </Card>
          </>
        )}
      </Loaded>
      {connecting && <ConnectSheet kind={connecting} onClose={() => setConnecting(undefined)} />}
    </Screen>
  );
}
