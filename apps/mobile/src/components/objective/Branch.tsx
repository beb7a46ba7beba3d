import type { ObjectiveSummary } from "@quarterbeat/contract/objective";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../common/IconButton";
import { Loaded } from "../common/Loaded";
import { ShowMore } from "../common/ShowMore";
import type { ObjectiveRowProps } from "./ObjectiveRow";
import { useObjectives } from "./useObjectives";

type Props = { objective: ObjectiveSummary; row: ComponentType<ObjectiveRowProps> };

/** The objectives right below one. They load when this is first shown. */
export function Children({ objective, row }: Props): ReactNode {
  const read = useObjectives({ parentId: objective.id });
  return (
    <View className={read.data ? undefined : "pb-3"}>
      <Loaded read={read} skeletonCards={1}>
        {(children) => children.map((child) => <Branch key={child.id} objective={child} row={row} />)}
      </Loaded>
      <ShowMore read={read} />
    </View>
  );
}

export function Branch({
  objective,
  row: Row,
  defaultExpanded = false,
}: Props & { defaultExpanded?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isToggledOn, setIsToggledOn] = useState(defaultExpanded);
  const hasChildren = objective.childCount > 0;
  const isExpanded = isToggledOn && hasChildren;
  const toggle = (
    <View className="z-10 -ml-3 h-11 w-11 items-center justify-center">
      {hasChildren ? (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronRight}
          size={18}
          label={t(isExpanded ? "objective.fold" : "objective.open", { title: objective.title })}
          aria-expanded={isExpanded}
          onPress={() => setIsToggledOn(!isExpanded)}
        />
      ) : (
        <View className="h-1 w-1 rounded-full bg-outline" />
      )}
    </View>
  );
  return (
    <>
      <Row objective={objective} branch={{ toggle, isExpanded }} />
      {isExpanded && (
        <View className="pl-4 lg:pl-6">
          <Children objective={objective} row={Row} />
        </View>
      )}
    </>
  );
}
