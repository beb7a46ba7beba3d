import type { ConnectionRoute } from "@quarterbeat/backend/feature/integration/connectionRoute";
import type { Integration } from "@quarterbeat/contract/integration";
import { isProjectKey } from "@quarterbeat/domain/tracker/issue";
import { xor } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { Button } from "../common/Button";
import { CheckboxRow } from "../common/CheckboxRow";
import { Loaded } from "../common/Loaded";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { SearchField } from "../common/TextField";
import { useIntegrationActions } from "./useIntegrationActions";

const MOST_SHOWN = 100;

export function ProjectsSheet({
  integration,
  onClose,
}: {
  integration: Integration;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, provider } = integration;
  const [chosen, setChosen] = useState(integration.projectKeys);
  const [search, setSearch] = useState("");
  const { edit } = useIntegrationActions(id);
  const read = useRead({
    key: ["trackerProjects", id],
    topics: [],
    fetch: (api) => api<ConnectionRoute>().integrations[":id"].projects.$get({ param: { id } }),
  });

  // A token can read more than it lists, such as a public repository, so a key can also be typed.
  const typed = search.trim();
  const listed = read.data?.data ?? [];
  const unlisted = chosen.filter((key) => !listed.some((project) => project.key === key));
  const matches = [...unlisted.map((key) => ({ key, name: "" })), ...listed].filter(({ key, name }) =>
    `${key} ${name}`.toLowerCase().includes(typed.toLowerCase()),
  );
  if (matches.length === 0 && isProjectKey(provider, typed))
    matches.push({ key: typed, name: t("integration.projects.typed") });

  const footer = (
    <>
      <Text variant="note" className="flex-1 self-center">
        {t("integration.projects.chosen", { count: chosen.length })}
      </Text>
      <Button
        label={t("common.save")}
        busy={edit.isRunning}
        onPress={() => edit.run({ projectKeys: chosen }, onClose)}
      />
    </>
  );
  return (
    <Sheet title={t(`integration.projects.${provider}.choose`)} onClose={onClose} footer={footer}>
      <SearchField label={t("common.search")} value={search} onChangeText={setSearch} />
      <Loaded read={read} skeletonCards={1}>
        {() => (
          <View>
            {matches.slice(0, MOST_SHOWN).map((project) => (
              <CheckboxRow
                key={project.key}
                title={project.key}
                note={project.name}
                isChecked={chosen.includes(project.key)}
                onToggle={() => setChosen(xor(chosen, [project.key]))}
              />
            ))}
            {matches.length === 0 && (
              <Text tone="neutral">{t(typed ? "common.noMatches" : "integration.projects.none")}</Text>
            )}
          </View>
        )}
      </Loaded>
      {matches.length > MOST_SHOWN && (
        <Text variant="note">{t("common.searchForMore", { count: matches.length - MOST_SHOWN })}</Text>
      )}
    </Sheet>
  );
}
