import type { Hit } from "@quarterbeat/contract/search";

/** A no-op: a native `TextInput` emits no arrow-key events, so the selection never moves. */
export function scrollToHit(_hit: Hit): void {}
