import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PagedRead } from "../../api/useRead";
import { Card } from "./Card";
import { ExpandRow } from "./ExpandRow";
import { ShowMore } from "./ShowMore";
import { useCollapsedList } from "./useCollapsedList";

type Props<Row> = {
  title: string;
  action?: ReactNode;
  read: PagedRead<Row>;
  /** The number of rows shown until the list is expanded. Defaults to all. */
  collapsedCount?: number;
  children(rows: Row[]): ReactNode;
};

/** A list beside a screen's main content. It draws nothing until it has something to show. */
export function ListCard<Row>({ read, collapsedCount = Infinity, children, ...card }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const { visibleEntries, isCollapsed, expand } = useCollapsedList(read.data ?? [], collapsedCount);
  if (visibleEntries.length === 0) return null;
  return (
    <Card rows {...card}>
      {children(visibleEntries)}
      {isCollapsed ? <ExpandRow label={t("common.showMore")} onPress={expand} /> : <ShowMore read={read} />}
    </Card>
  );
}
