import type { Person } from "@quarterbeat/contract/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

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
