import { splitByTags } from "@quarterbeat/domain/item/tags";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText } from "react-native";

import { Text } from "../common/Text";

/** An item's text with its hashtags picked out. */
export function TaggedText({ text, className }: { text: string; className?: string }): ReactNode {
  const { t } = useTranslation();
  if (text === "")
    return (
      <Text tone="neutral" className={className}>
        {t("item.textRemoved")}
      </Text>
    );
  return (
    <Text className={className}>
      {splitByTags(text).map((part) =>
        part.tag ? (
          <NativeText key={part.start} className="font-strong text-accent">
            {part.text}
          </NativeText>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
