import type { ImportedObjective } from "@quarterbeat/contract/import";
import { formatQuarter } from "@quarterbeat/i18n/format";
import { formatValue, formatValues } from "@quarterbeat/i18n/formatValue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../common/Chip";
import { Row } from "../common/Row";
import { Text } from "../common/Text";

function StatusChip({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  return isNew ? <Chip tone="good" label={t("import.new")} /> : <Chip label={t("import.existing")} />;
}

export function ObjectivePreviewRow({ objective }: { objective: ImportedObjective }): ReactNode {
  const { t } = useTranslation();
  const { level, ownerName, quarter, parentTitle, keyResults } = objective;
  const facts = [
    t(`goal.levels.${level}`),
    level !== "company" && ownerName,
    formatQuarter(quarter),
    parentTitle && t("import.supports", { title: parentTitle }),
  ];
  return (
    <View>
      <Row
        title={objective.title}
        note={facts.filter(Boolean).join(" · ")}
        trailing={<StatusChip isNew={objective.isNew} />}
      />
      {keyResults.map(({ row, title, startValue, targetValue, currentValue, unit, ...keyResult }) => (
        <View key={row} className="mb-2.5 flex-row items-center gap-3 border-line border-l-2 pl-3">
          <View className="flex-1">
            <Text>{title}</Text>
            <Text variant="note">
              {t("import.keyResultFacts", {
                range: formatValues(startValue, "→", targetValue, unit),
                current: formatValue(currentValue, unit),
                owner: keyResult.ownerName,
              })}
            </Text>
          </View>
          {keyResult.isNew !== objective.isNew && <StatusChip isNew={keyResult.isNew} />}
        </View>
      ))}
    </View>
  );
}
