import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { ExpandRow } from "../common/ExpandRow";

const EXPANSION_COUNT = 100;

type Props<Entry> = {
  title: string;
  entries: Entry[];
  /** Must set a `key`. */
  renderEntry(entry: Entry): ReactNode;
  initialCount?: number;
};

/** Renders the start of a list that can have 50,000 entries, and nothing for an empty one. */
export function PreviewListCard<Entry>({
  title,
  entries,
  renderEntry,
  initialCount = 20,
}: Props<Entry>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (entries.length === 0) return null;
  return (
    <Card rows title={title} count={entries.length}>
      {entries.slice(0, visibleCount).map(renderEntry)}
      {entries.length > visibleCount && (
        <ExpandRow
          label={t("common.showMore")}
          onPress={() => setVisibleCount(visibleCount + EXPANSION_COUNT)}
        />
      )}
    </Card>
  );
}
