import type { Hit } from "@quarterbeat/contract/search";
import Gauge from "lucide-react-native/icons/gauge";
import Hash from "lucide-react-native/icons/hash";
import ListChecks from "lucide-react-native/icons/list-checks";
import Tag from "lucide-react-native/icons/tag";
import Target from "lucide-react-native/icons/target";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { TaggedText } from "../item/TaggedText";
import { describeHit, destinationOfHit, elementIdOf } from "./hits";

const ICONS = {
  objective: Target,
  keyResult: TrendingUp,
  kpi: Gauge,
  project: Hash,
  tag: Tag,
  item: ListChecks,
};

export const HitRow = memo(function HitRow({ hit, isChosen }: { hit: Hit; isChosen: boolean }): ReactNode {
  const note = describeHit(hit);
  return (
    <View className="border-line border-t">
      <Touchable
        id={elementIdOf(hit)}
        to={destinationOfHit(hit)}
        aria-current={isChosen}
        className={cn(
          "-mx-4 min-h-12 flex-row items-center gap-3 px-4 py-2",
          isChosen ? "bg-accent-tint" : "hover:bg-wash",
        )}
      >
        <View className="w-8 items-center">
          {hit.kind === "person" ? (
            <Avatar person={{ id: hit.id, name: hit.text }} />
          ) : (
            <Icon icon={ICONS[hit.kind]} />
          )}
        </View>
        <View className="flex-1">
          <TaggedText text={hit.text} className={hit.kind === "item" ? undefined : "font-strong"} />
          {note ? <Text variant="note">{note}</Text> : null}
        </View>
      </Touchable>
    </View>
  );
});
