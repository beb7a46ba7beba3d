import type { ReactNode } from "react";
import { View } from "react-native";

import { ExportButton } from "../export/ExportButton";
import { CopyToNextButton } from "./CopyButtons";
import type { CopyFilter } from "./CopySheet";

export function ListActions({ filter, canCopy }: { filter: CopyFilter; canCopy: boolean }): ReactNode {
  return (
    <View className="flex-row flex-wrap">
      {canCopy && <CopyToNextButton filter={filter} />}
      <ExportButton kind="okrs" filter={{ quarter: filter.quarter, teamId: filter.teamId }} />
    </View>
  );
}
