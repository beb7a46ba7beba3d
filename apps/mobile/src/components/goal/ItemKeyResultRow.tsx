import type { Item } from "@quarterbeat/contract/item";
import type { ReactNode } from "react";

export function ItemKeyResultRow(_props: { item: Item }): ReactNode {
  return null;
}
