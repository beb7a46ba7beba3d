import { describeRest, type Entry, type List } from "@quarterbeat/report/outline";
import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES } from "../../theme/theme";
import { useLayout } from "../../theme/useLayout";
import { Avatar } from "../common/Avatar";
import { Chip } from "../common/Chip";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { TaggedText } from "../item/TaggedText";

function ItemList({ list: { title, tone, lines } }: { list: List }): ReactNode {
  const { isPhone } = useLayout();
  const rest = describeRest(lines);
  return (
    <View className={isPhone ? undefined : "flex-row gap-2 pl-11"}>
      <Text variant="label" tone={tone} className={cn("pt-[3px]", !isPhone && "w-20")}>
        {title}
      </Text>
      <View className={cn("gap-0.5", !isPhone && "flex-1")}>
        {lines.shown.map(({ id, text, note }) => (
          <View key={id} className="flex-row gap-2">
            <View className={cn("mt-2 h-1.5 w-1.5 rounded-full", TONES[tone].fill)} />
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <TaggedText text={text} className="max-w-full" />
              {note ? <Text variant="note">{note}</Text> : null}
            </View>
          </View>
        ))}
        {rest && (
          <Text variant="note" className="pl-3.5">
            {rest}
          </Text>
        )}
      </View>
    </View>
  );
}

/** `isItem` is for a person's own words, which read better as text than as a title. */
export function ReportEntry({ entry, isItem }: { entry: Entry; isItem: boolean }): ReactNode {
  const { text, note, to, person, value, chip, bar, lists = [] } = entry;
  return (
    <View className="border-line border-t">
      <Touchable to={to} className="-mx-4 min-h-14 justify-center gap-2 px-4 py-2.5 hover:bg-wash">
        <View className="flex-row items-center gap-3">
          {person && <Avatar person={person} />}
          <View className="flex-1">
            {isItem ? <TaggedText text={text} /> : <Text variant="strong">{text}</Text>}
            {note ? (
              <Text variant="note" numberOfLines={6}>
                {note}
              </Text>
            ) : null}
          </View>
          {(value || chip) && (
            <View className="max-w-[45%] items-end gap-0.5">
              {value ? <Text variant="heading">{value}</Text> : null}
              {chip && <Chip {...chip} />}
            </View>
          )}
        </View>
        {bar && <ProgressBar label={text} tone={chip?.tone} {...bar} className="mb-1" />}
      </Touchable>
      {lists.length > 0 && (
        <View className="gap-2 pb-4">
          {lists.map((list) => (
            <ItemList key={`${list.tone} ${list.title}`} list={list} />
          ))}
        </View>
      )}
    </View>
  );
}
