import type { CommentRoute } from "@quarterbeat/backend/feature/comment/commentRoute";
import type { Person } from "@quarterbeat/contract/fields";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { mentionBeingTyped } from "@quarterbeat/domain/feedback/mentions";
import type { ItemId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { matchesQuery } from "../search/matches";

/** The item's readers whose names match the mention that is being typed. */
export function useMentionable(itemId: ItemId | undefined, text: string): Person[] {
  const q = itemId && mentionBeingTyped(text)?.toLowerCase();
  const { data } = useRead({
    key: ["mentionable", itemId, q],
    topics: [ORGANISATION_TOPIC],
    enabled: q !== undefined,
    keepPrevious: true,
    fetch: (api) =>
      api<CommentRoute>().items[":id"].mentionable.$get({ param: { id: String(itemId) }, query: { q } }),
  });
  // The last result stays while the next loads, and Enter must not pick someone who no longer matches.
  return data && q !== undefined ? data.data.filter(({ name }) => matchesQuery(name, q)) : [];
}

export function MentionSuggestions({
  people,
  onPick,
}: {
  people: Person[];
  onPick(person: Person): void;
}): ReactNode {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  return (
    <View className="mb-2 flex-row flex-wrap gap-1">
      {people.map((person, index) => (
        <Touchable
          key={person.id}
          aria-label={t("feedback.mentionNamed", { name: person.name })}
          onPress={() => onPick(person)}
          className={cn(
            "min-h-11 max-w-full flex-row items-center gap-2 rounded-xl border pr-3 pl-2",
            index === 0 ? "border-accent-fill bg-accent-tint" : "border-line hover:bg-wash",
          )}
        >
          <Avatar person={person} size={26} />
          <Text numberOfLines={1} className="shrink font-strong text-sm">
            {person.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
