import { formatNumber } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../common/Text";
import { listChanges } from "./listChanges";
import type { ImportResult } from "./useImport";

export function ChangeFigures({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {listChanges(result).map(({ subject, count }) => (
        <View key={subject} accessible className="flex-1 rounded-xl bg-page p-3">
          <Text variant="figure" tone={count === 0 ? "neutral" : undefined}>
            {formatNumber(count)}
          </Text>
          <Text variant="note">{t(`import.figures.${subject}`, { count })}</Text>
        </View>
      ))}
    </View>
  );
}
