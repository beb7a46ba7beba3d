import { truncate } from "es-toolkit/compat";

/** Limits `text` to `maxLength` code points, including the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  return truncate(text, { length: maxLength, omission: "…" });
}
