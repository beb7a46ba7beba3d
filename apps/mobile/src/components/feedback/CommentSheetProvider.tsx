import type { Item } from "@quarterbeat/contract/item";
import { type PropsWithChildren, type ReactNode, useState } from "react";

import { OpenItemContext } from "../item/ItemRow";
import { ItemFeedbackSheet } from "./ItemFeedbackSheet";

type Props = PropsWithChildren<{ items: readonly Item[] }>;

/** Makes each descendant `ItemRow` open its comments in a sheet instead of navigating to the item. */
export function CommentSheetProvider({ items, children }: Props): ReactNode {
  const [selectedItem, setSelectedItem] = useState<Item>();
  // A refetch can drop the selected item from `items` while its sheet is open.
  const item = items.find(({ id }) => id === selectedItem?.id) ?? selectedItem;
  return (
    <OpenItemContext value={setSelectedItem}>
      {children}
      {item && <ItemFeedbackSheet item={item} onClose={() => setSelectedItem(undefined)} />}
    </OpenItemContext>
  );
}
