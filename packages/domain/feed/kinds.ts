/** `itemSynced` is an issue that a tracker's sync brought in or resolved. */
export const ITEM_ENTRY_KINDS = ["itemAdded", "itemFinished", "itemSynced", "like"] as const;
export const FEED_KINDS = [...ITEM_ENTRY_KINDS, "upvote", "checkIn"] as const;

export type FeedKind = (typeof FEED_KINDS)[number];
