import type { Item } from "@quarterbeat/contract/item";
import type { Category } from "@quarterbeat/contract/week";
import { type CategoryKind, sectionOf } from "@quarterbeat/domain/item/item";

import type { Tone } from "../../theme/theme";

export const SECTION_TONES: Record<CategoryKind, Tone> = {
  progress: "good",
  plans: "accent",
  problems: "bad",
  custom: "warn",
};

export function isListedUnder(category: Category, item: Item): boolean {
  return category.kind === "custom" ? item.categoryId === category.id : sectionOf(item) === category.kind;
}
