import type { Item } from "@quarterbeat/contract/item";
import { type PropsWithChildren, type ReactNode, useState } from "react";

import { OpenItemContext } from "../item/ItemRow";
import { ItemFeedbackSheet } from "./ItemFeedbackSheet";

/** A tap on the row of one of `items` opens its comments in a sheet. */
export function CommentsInPlace({
  items,
  children,
}: PropsWithChildren<{ items: readonly Item[] }>): ReactNode {
  const [opened, setOpened] = useState<Item>();
  // Newer entries can push the item out of a list while its sheet is open.
  const item = items.find(({ id }) => id === opened?.id) ?? opened;
  return (
    <OpenItemContext value={setOpened}>
      {children}
      {item && <ItemFeedbackSheet item={item} onClose={() => setOpened(undefined)} />}
    </OpenItemContext>
  );
}
