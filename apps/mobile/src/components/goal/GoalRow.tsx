import type { Destination } from "@quarterbeat/contract/links";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { PaceBar } from "./PaceBar";

type Props = {
  title: string;
  /** A line between the title and the note. */
  caption?: ReactNode;
  note: string;
  chips: ReactNode;
  bar: Omit<ComponentProps<typeof PaceBar>, "label">;
  to: Destination;
  /** Before the link, such as the button that opens a branch. */
  leading?: ReactNode;
};

/** An objective, key result or project in a card of rows. */
export function GoalRow({ title, caption, note, chips, bar, to, leading }: Props): ReactNode {
  return (
    <View className="flex-row items-start border-line border-t">
      {leading}
      <Touchable to={to} className="flex-1 gap-1 rounded-lg py-[11px] hover:opacity-75">
        <View>
          <Text variant="strong">{title}</Text>
          {caption}
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            <Text variant="note" numberOfLines={2} className="shrink grow">
              {note}
            </Text>
            <View className="max-w-full flex-row flex-wrap gap-1.5">{chips}</View>
          </View>
        </View>
        <PaceBar {...bar} label={title} />
      </Touchable>
    </View>
  );
}
