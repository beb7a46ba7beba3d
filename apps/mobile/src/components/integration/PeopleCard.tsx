import type { MatchRoute } from "@quarterbeat/backend/feature/integration/matchRoute";
import {
  type AccountMatch,
  INTEGRATIONS_TOPIC,
  type TrackerAccount,
} from "@quarterbeat/contract/integration";
import type { IntegrationId } from "@quarterbeat/domain/ids";
import Check from "lucide-react-native/icons/check";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { usePagedRead } from "../../api/useRead";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Loaded } from "../common/Loaded";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { SearchField } from "../common/TextField";
import { PersonOrNobodySheet } from "./PersonOrNobodySheet";

const MIN_ROWS_FOR_SEARCH = 13;

function MatchChip({ account: { person, suggestion } }: { account: TrackerAccount }): ReactNode {
  const { t } = useTranslation();
  if (person) return <Chip tone="good" icon={Check} label={person.name} />;
  if (suggestion)
    return <Chip tone="accent" icon={Sparkles} label={t("integration.people.suggested", suggestion)} />;
  return <Chip label={t("integration.people.unmatched")} />;
}

export function PeopleCard({ id }: { id: IntegrationId }): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const [selectedAccount, setSelectedAccount] = useState<TrackerAccount>();
  const read = usePagedRead({
    key: ["trackerAccounts", id, q],
    topics: [INTEGRATIONS_TOPIC],
    keepPrevious: true,
    fetch: (api, cursor) =>
      api<MatchRoute>().integrations[":id"].accounts.$get({ param: { id }, query: { q, cursor } }),
  });
  const match = useAction([INTEGRATIONS_TOPIC], (api, matches: AccountMatch[]) =>
    api<MatchRoute>().integrations[":id"].accounts.$patch({ param: { id }, json: { matches } }),
  );
  const accounts = read.data ?? [];
  const suggested = accounts.flatMap(({ id: accountId, suggestion }) =>
    suggestion ? { accountId, userId: suggestion.id } : [],
  );

  return (
    <Card rows title={t("integration.people.title")}>
      {suggested.length > 0 && (
        <Notice
          icon={Sparkles}
          text={t("integration.people.suggestions", { count: suggested.length })}
          action={
            <Button
              variant="secondary"
              label={t("integration.people.accept")}
              busy={match.isRunning}
              onPress={() => match.run(suggested)}
            />
          }
          className="mb-3"
        />
      )}
      {(q !== "" || accounts.length >= MIN_ROWS_FOR_SEARCH) && (
        <View className="pb-3">
          <SearchField label={t("integration.people.search")} value={q} onChangeText={setQ} />
        </View>
      )}
      <Loaded read={read} skeletonCards={1}>
        {(loaded) =>
          loaded.length === 0 ? (
            <Text tone="neutral" className="pb-4">
              {t(q ? "common.noMatches" : "integration.people.empty")}
            </Text>
          ) : (
            loaded.map((account) => (
              <Row
                key={account.id}
                onPress={() => setSelectedAccount(account)}
                title={account.name}
                note={t("integration.people.openIssues", { count: account.openIssues })}
                trailing={
                  <View className="max-w-[45%]">
                    <MatchChip account={account} />
                  </View>
                }
              />
            ))
          )
        }
      </Loaded>
      <ShowMore read={read} />
      {selectedAccount && (
        <PersonOrNobodySheet
          title={t("integration.people.who", { name: selectedAccount.name })}
          pinnedPerson={
            selectedAccount.person ??
            (selectedAccount.suggestion && {
              ...selectedAccount.suggestion,
              note: t("integration.people.isSuggested"),
            })
          }
          value={selectedAccount.person?.id}
          nobodyOption={{ label: t("integration.people.nobody"), note: t("integration.people.nobodyNote") }}
          onPick={(userId) => match.run([{ accountId: selectedAccount.id, userId }])}
          onClose={() => setSelectedAccount(undefined)}
        />
      )}
    </Card>
  );
}
