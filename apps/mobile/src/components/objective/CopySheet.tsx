import type { GoalFilter } from "@quarterbeat/contract/goal";
import type { ObjectiveSummary } from "@quarterbeat/contract/objective";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { formatPercent } from "@quarterbeat/i18n/format";
import { xor } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PagedRead } from "../../api/useRead";
import { Button } from "../common/Button";
import { CheckboxRow } from "../common/CheckboxRow";
import { Loaded } from "../common/Loaded";
import { Sheet } from "../common/Sheet";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { ownerLabel } from "../goal/owners";
import { useCopyObjectives } from "./useCopyObjectives";
import { useManageableObjectives } from "./useObjectives";

export type CopyFilter = GoalFilter & { quarter: Quarter };

/** The objectives matching `filter` that the user may copy and that have no copy yet. */
export function useCopyCandidates(filter: CopyFilter): PagedRead<ObjectiveSummary> {
  return useManageableObjectives({ ...filter, only: "uncopied" });
}

export function CopySheet({ filter, onClose }: { filter: CopyFilter; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const read = useCopyCandidates(filter);
  const copy = useCopyObjectives(filter.quarter);
  const [selectedIds, setSelectedIds] = useState<ObjectiveId[]>([]);
  const candidates = read.data ?? [];

  function renderCheckbox({ id, title, level, ownerName, progress }: ObjectiveSummary): ReactNode {
    return (
      <CheckboxRow
        key={id}
        title={title}
        note={`${ownerLabel(level, ownerName)} · ${formatPercent(progress)}`}
        isChecked={selectedIds.includes(id)}
        onToggle={() => setSelectedIds(xor(selectedIds, [id]))}
      />
    );
  }

  const footer = candidates.length > 0 && (
    <>
      <Button
        variant="secondary"
        label={t("objective.copy.all")}
        onPress={() => setSelectedIds(candidates.map(({ id }) => id))}
      />
      <Button
        label={t("objective.copy.submit", { count: selectedIds.length })}
        disabled={selectedIds.length === 0}
        busy={copy.isRunning}
        onPress={() => copy.run(selectedIds, onClose)}
      />
    </>
  );
  const isEmpty = read.data?.length === 0 && !read.hasMore;
  return (
    <Sheet title={copy.label} onClose={onClose} footer={footer}>
      <Text tone="neutral">{t(isEmpty ? "objective.copy.none" : "objective.copy.hint")}</Text>
      <Loaded read={read} skeletonCards={1}>
        {(objectives) => <View>{objectives.map(renderCheckbox)}</View>}
      </Loaded>
      <ShowMore read={read} />
    </Sheet>
  );
}
