import { createStore, type StoreApi } from "zustand";

/** Draft texts by storage key. Screens in different tabs can show the same draft. */
export type DraftStore = StoreApi<Record<string, string>>;

export function createDraftStore(): DraftStore {
  return createStore(() => ({}));
}
