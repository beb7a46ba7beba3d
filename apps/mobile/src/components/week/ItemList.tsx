import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ExpandRow } from "../common/ExpandRow";
import { ItemRow } from "../item/ItemRow";
import type { ShownItem } from "../item/itemWrites";

const INITIAL_IMPORTED_LIMIT = 5;
const INITIAL_TYPED_LIMIT = 20;
const LIMIT_INCREMENT = 100;

export type ItemListProps = Omit<ComponentProps<typeof ItemRow>, "item" | "trailing"> & {
  items: ShownItem[];
  trailing?(item: ShownItem): ReactNode;
};

/** Collapses a long list to the newest typed items, followed by the first imported ones. */
export function ItemList({ items, trailing, ...rowProps }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const [typedLimit, setTypedLimit] = useState(INITIAL_TYPED_LIMIT);
  const [importedLimit, setImportedLimit] = useState(INITIAL_IMPORTED_LIMIT);
  const typedItems = items.filter((item) => item.source !== "tracker");
  const importedItems = items
    .filter((item) => item.source === "tracker")
    .sort((first, second) => Number(first.unassigned) - Number(second.unassigned));

  return (
    <>
      {typedItems.length > typedLimit && (
        <ExpandRow
          label={t("week.earlierItems", { count: typedItems.length - typedLimit })}
          onPress={() => setTypedLimit(typedLimit + LIMIT_INCREMENT)}
        />
      )}
      {[...typedItems.slice(-typedLimit), ...importedItems.slice(0, importedLimit)].map((item) => (
        <ItemRow key={item.id} item={item} trailing={trailing?.(item)} {...rowProps} />
      ))}
      {importedItems.length > importedLimit && (
        <ExpandRow
          label={t("week.moreImported", { count: importedItems.length - importedLimit })}
          onPress={() => setImportedLimit(importedLimit + LIMIT_INCREMENT)}
        />
      )}
    </>
  );
}
