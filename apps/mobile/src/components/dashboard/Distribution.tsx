import type { ItemMeasures } from "@quarterbeat/contract/health";
import { CATEGORY_KINDS } from "@quarterbeat/domain/item/item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES } from "../../theme/theme";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { SECTION_TONES } from "../week/sections";

const WIDTH_OF_AN_ITEM = 14;

/** A week's items by section. The bar grows with their number, for as long as it has room. */
export function Distribution({ measures: { itemCount, sections } }: { measures: ItemMeasures }): ReactNode {
  return (
    <>
      {itemCount > 0 && (
        <View className="shrink flex-row gap-0.5" style={{ width: itemCount * WIDTH_OF_AN_ITEM }}>
          {CATEGORY_KINDS.filter((kind) => sections[kind] > 0).map((kind) => (
            <View
              key={kind}
              className={cn("h-2.5 min-w-1 rounded", TONES[SECTION_TONES[kind]].fill)}
              style={{ flex: sections[kind] }}
            />
          ))}
        </View>
      )}
      <Text>{itemCount}</Text>
    </>
  );
}

export function DistributionKey(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap gap-2">
      {CATEGORY_KINDS.map((kind) => (
        <Chip
          key={kind}
          tone={SECTION_TONES[kind]}
          label={t(kind === "custom" ? "dashboard.people.custom" : `week.sections.${kind}`)}
        />
      ))}
    </View>
  );
}
