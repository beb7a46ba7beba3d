import type { TagRoute } from "@quarterbeat/backend/feature/project/tagRoute";
import { PROJECTS_TOPIC } from "@quarterbeat/contract/project";
import { splitByTags } from "@quarterbeat/domain/item/tags";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { Chip } from "../common/Chip";
import { Touchable } from "../common/Touchable";

const MOST_SHOWN = 5;

/** What follows the # of a hashtag that the text ends in. One more letter makes a bare # count as one. */
function unfinishedTag(text: string): string | undefined {
  return splitByTags(`${text}x`).at(-1)?.tag?.slice(0, -1);
}

/** Offers to complete the hashtag that is being typed. */
export function TagSuggestions({
  text,
  onComplete,
}: {
  text: string;
  onComplete(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { data } = useRead({
    key: ["tags"],
    topics: [PROJECTS_TOPIC],
    keepOffline: true,
    fetch: (api) => api<TagRoute>().tags.$get(),
  });
  const typed = unfinishedTag(text);
  if (typed === undefined) return null;
  const matches =
    data?.data.filter((tag) => tag.startsWith(typed) && tag !== typed).slice(0, MOST_SHOWN) ?? [];
  if (matches.length === 0) return null;
  const before = text.slice(0, text.length - typed.length);
  return (
    <View role="group" aria-label={t("project.suggestions")} className="flex-row flex-wrap gap-x-1.5">
      {matches.map((tag) => (
        <Touchable
          key={tag}
          onPress={() => onComplete(`${before}${tag} `)}
          className="min-h-11 justify-center rounded-xl hover:opacity-75"
        >
          <Chip tone="accent" label={`#${tag}`} />
        </Touchable>
      ))}
    </View>
  );
}
