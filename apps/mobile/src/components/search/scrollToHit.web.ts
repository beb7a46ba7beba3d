import type { Hit } from "@quarterbeat/contract/search";

import { elementIdOf } from "./hits";

export function scrollToHit(hit: Hit): void {
  document.getElementById(elementIdOf(hit))?.scrollIntoView({ block: "center" });
}
