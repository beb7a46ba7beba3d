import { useState } from "react";

type CollapsedList<Entry> = { visibleEntries: Entry[]; isCollapsed: boolean; expand(): void };

/** Limits `entries` to the first `collapsedCount` until `expand` is called. */
export function useCollapsedList<Entry>(entries: Entry[], collapsedCount: number): CollapsedList<Entry> {
  const [isExpanded, setIsExpanded] = useState(false);
  // Hiding a single entry would save no space, because a button replaces it.
  const isCollapsed = !isExpanded && entries.length > collapsedCount + 1;
  return {
    visibleEntries: isCollapsed ? entries.slice(0, collapsedCount) : entries,
    isCollapsed,
    expand: () => setIsExpanded(true),
  };
}
