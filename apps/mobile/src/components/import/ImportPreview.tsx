import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { VisibilityChip } from "../team/VisibilityChip";
import { ObjectivePreviewRow } from "./ObjectivePreviewRow";
import { PendingOwners } from "./PendingOwners";
import { PersonPreviewRow } from "./PersonPreviewRow";
import { PreviewListCard } from "./PreviewListCard";
import type { ImportResult } from "./useImport";

export function ImportPreview({ preview }: { preview: ImportResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PreviewListCard
        title={t("import.problems")}
        entries={preview.problems}
        renderEntry={({ row, message }) => (
          <View key={`${row} ${message}`} className="flex-row gap-3 border-line border-t py-3">
            <Text variant="strong" tone="bad" className="min-w-16">
              {t("import.rowNumber", { row })}
            </Text>
            <Text selectable className="flex-1">
              {message}
            </Text>
          </View>
        )}
      />
      {"pendingOwners" in preview && <PendingOwners owners={preview.pendingOwners} />}
      <PreviewListCard
        title={t("import.newTeams")}
        initialCount={5}
        entries={preview.newTeams}
        renderEntry={({ path, visibility }) => (
          <Row key={path} title={path} trailing={<VisibilityChip visibility={visibility} />} />
        )}
      />
      {"rows" in preview ? (
        <PreviewListCard
          title={t("import.kinds.people")}
          entries={preview.rows}
          renderEntry={(person) => <PersonPreviewRow key={person.row} person={person} />}
        />
      ) : (
        <PreviewListCard
          title={t("import.objectives")}
          entries={preview.objectives}
          renderEntry={(objective) => <ObjectivePreviewRow key={objective.row} objective={objective} />}
        />
      )}
    </>
  );
}
