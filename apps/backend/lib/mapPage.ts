import type { Page } from "@quarterbeat/contract/page";

export function mapPage<Row, View>(page: Page<Row>, toView: (row: Row) => View): Page<View> {
  return { ...page, data: page.data.map(toView) };
}
