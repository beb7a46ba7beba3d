import { toHtml } from "@quarterbeat/report/html";
import type { Outline } from "@quarterbeat/report/outline";
import { printAsync } from "expo-print";

const PAGE_STYLE = `
  @page { margin: 16mm }
  body { font: 14px/20px system-ui, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact }
  h2 { break-after: avoid }
  .entry { break-inside: avoid }`;

/** Gives the function that opens the device's print dialog with a report. */
export function usePrintout(outline: Outline): () => void {
  return () => {
    const html = `<!doctype html><meta charset="utf-8"><style>${PAGE_STYLE}</style>${toHtml(outline, { medium: "print" })}`;
    // iOS rejects when the dialog is closed without printing.
    printAsync({ html }).catch(() => undefined);
  };
}
