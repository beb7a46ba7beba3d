import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";

const COLLAPSED_ROW_COUNT = 5;

type Props<Row> = { rows: Row[]; renderRow(row: Row): ReactNode };

export function CollapsedList<Row>({ rows, renderRow }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {visibleRows.map(renderRow)}
      {visibleRows.length < rows.length && (
        <View className="border-line border-t py-1">
          <Button
            variant="plain"
            label={t("common.showAll", { count: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </>
  );
}
