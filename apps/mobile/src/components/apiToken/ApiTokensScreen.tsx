import { API_TOKENS_TOPIC, type CreatedApiToken } from "@quarterbeat/contract/apiToken";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Loaded } from "../common/Loaded";
import { NewButton } from "../common/OnlineButton";
import { Screen } from "../common/Screen";
import { ApiReferenceCard } from "./ApiReferenceCard";
import { ApiTokenRow } from "./ApiTokenRow";
import { apiTokensApi } from "./apiTokensApi";
import { CreatedTokenCard } from "./CreatedTokenCard";
import { NewTokenSheet } from "./NewTokenSheet";

export function ApiTokensScreen(): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [created, setCreated] = useState<CreatedApiToken>();
  const read = useRead({ key: ["apiTokens"], topics: [API_TOKENS_TOPIC], fetch: () => apiTokensApi.$get() });

  return (
    <Screen
      narrow
      title={t("settings.ApiTokens.title")}
      actions={<NewButton label={t("apiToken.new")} onPress={() => setIsCreating(true)} />}
    >
      {created?.token ? (
        <CreatedTokenCard token={created.token} onDone={() => setCreated(undefined)} />
      ) : null}
      <Loaded read={read} skeletonCards={1}>
        {({ data: apiTokens }) =>
          apiTokens.length === 0 ? (
            <Card>
              <EmptyState icon={KeyRound} title={t("apiToken.empty")} body={t("apiToken.emptyBody")} />
            </Card>
          ) : (
            <Card rows title={t("apiToken.list")} count={apiTokens.length}>
              {apiTokens.map((apiToken) => (
                <ApiTokenRow
                  key={apiToken.id}
                  apiToken={apiToken}
                  onRevoked={() => apiToken.id === created?.id && setCreated(undefined)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
      <ApiReferenceCard />
      {isCreating && <NewTokenSheet onCreated={setCreated} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
