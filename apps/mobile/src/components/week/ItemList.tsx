import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { ItemRow } from "../item/ItemRow";
import type { ShownItem } from "../item/itemWrites";

const IMPORTED_SHOWN = 5;
const TYPED_SHOWN = 40;
const STEP = 100;

export type ItemListProps = Omit<ComponentProps<typeof ItemRow>, "item" | "trailing"> & {
  items: ShownItem[];
  trailing?(item: ShownItem): ReactNode;
};

/** Folds a long list, so that what was typed last stays in view above what a tracker brought in. */
export function ItemList({ items, trailing, ...row }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const [typedShown, setTypedShown] = useState(TYPED_SHOWN);
  const [importedShown, setImportedShown] = useState(IMPORTED_SHOWN);
  const typed = items.filter((item) => item.source !== "tracker");
  const imported = items.filter((item) => item.source === "tracker");

  const unfold = (label: string, onPress: () => void): ReactNode => (
    <View className="border-line border-t">
      <Button variant="plain" label={label} onPress={onPress} />
    </View>
  );
  return (
    <>
      {typed.length > typedShown &&
        unfold(t("week.earlierItems", { count: typed.length - typedShown }), () =>
          setTypedShown(typedShown + STEP),
        )}
      {[...typed.slice(-typedShown), ...imported.slice(0, importedShown)].map((item) => (
        <ItemRow key={item.id} item={item} trailing={trailing?.(item)} {...row} />
      ))}
      {imported.length > importedShown &&
        unfold(t("week.moreImported", { count: imported.length - importedShown }), () =>
          setImportedShown(importedShown + STEP),
        )}
    </>
  );
}
