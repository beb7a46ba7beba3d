import type { Hit } from "@quarterbeat/contract/search";
import Gauge from "lucide-react-native/icons/gauge";
import Hash from "lucide-react-native/icons/hash";
import ListChecks from "lucide-react-native/icons/list-checks";
import Tag from "lucide-react-native/icons/tag";
import Target from "lucide-react-native/icons/target";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { memo, type ReactNode } from "react";
import { Text as NativeText, View } from "react-native";

import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { describeHit, destinationOfHit, elementIdOf } from "./hits";
import { splitByMatches } from "./matches";

const ICONS = {
  objective: Target,
  keyResult: TrendingUp,
  kpi: Gauge,
  project: Hash,
  tag: Tag,
  item: ListChecks,
};

type Props = { hit: Hit; query: string; isSelected: boolean };

function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  return (
    <Text>
      {splitByMatches(text, query).map((segment) =>
        segment.isMatch ? (
          <NativeText key={segment.start} className="font-heavy text-accent">
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

export const HitRow = memo(function HitRow({ hit, query, isSelected }: Props): ReactNode {
  const note = describeHit(hit);
  return (
    <View className="border-line border-t">
      <Touchable
        id={elementIdOf(hit)}
        to={destinationOfHit(hit)}
        aria-current={isSelected}
        className={cn(
          "-mx-4 min-h-12 flex-row items-center gap-3 px-4 py-2",
          isSelected ? "bg-accent-tint" : "hover:bg-wash",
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
          <HighlightedText text={hit.text} query={query} />
          {note ? <Text variant="note">{note}</Text> : null}
        </View>
      </Touchable>
    </View>
  );
});
