import type { PagedRead, Read } from "./useRead";

/** A list that waits for what stands above it, so that the screen has one skeleton and one Retry. */
export function afterRead<Row>(above: Read<unknown>, list: PagedRead<Row>): PagedRead<Row> {
  if (above.data !== undefined) return list;
  return {
    ...list,
    data: undefined,
    error: above.error,
    reload: () => Promise.all([above.reload(), list.reload()]),
  };
}
