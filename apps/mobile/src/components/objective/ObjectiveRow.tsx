import type { ObjectiveSummary } from "@quarterbeat/contract/objective";
import { t } from "@quarterbeat/i18n";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { GoalRow } from "../goal/GoalRow";
import { ownerLabel } from "../goal/owners";
import { PaceChip, StaleChip } from "../goal/PaceChip";

export type ObjectiveRowProps = {
  objective: ObjectiveSummary;
  /** Set in a tree, where nesting shows the parent. Without it the row names its parent. */
  branch?: { toggle: ReactNode; isExpanded: boolean };
};

/** The number of children of a collapsed branch, in words. */
export function formatChildCount({ objective: { childCount }, branch }: ObjectiveRowProps): string | null {
  return branch && !branch.isExpanded && childCount > 0 ? t("objective.below", { count: childCount }) : null;
}

export function ParentCaption({ objective: { parent }, branch }: ObjectiveRowProps): ReactNode {
  if (branch || !parent) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={CornerLeftUp} size={12} />
      <Text variant="note" numberOfLines={1} className="flex-1">
        {parent.title}
      </Text>
    </View>
  );
}

export function ObjectiveRow(props: ObjectiveRowProps): ReactNode {
  const { objective, branch } = props;
  const { id, title, level, ownerName, stale } = objective;
  const chips = (
    <>
      {stale && <StaleChip />}
      <PaceChip {...objective} />
    </>
  );
  return (
    <GoalRow
      title={title}
      caption={<ParentCaption {...props} />}
      note={[ownerLabel(level, ownerName), formatChildCount(props)].filter(Boolean).join(" · ")}
      chips={chips}
      bar={objective}
      to={["Objective", { id }]}
      leading={branch?.toggle}
    />
  );
}
