import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExpandRow } from "../common/ExpandRow";
import { useCollapsedList } from "../common/useCollapsedList";

const COLLAPSED_ROW_COUNT = 5;

type Props<Row> = { rows: Row[]; renderRow(row: Row): ReactNode };

export function CollapsedList<Row>({ rows, renderRow }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const { visibleEntries, isCollapsed, expand } = useCollapsedList(rows, COLLAPSED_ROW_COUNT);
  return (
    <>
      {visibleEntries.map(renderRow)}
      {isCollapsed && <ExpandRow label={t("common.showAll", { count: rows.length })} onPress={expand} />}
    </>
  );
}
