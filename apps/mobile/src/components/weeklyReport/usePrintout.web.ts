import { toHtml } from "@quarterbeat/report/html";
import type { Outline } from "@quarterbeat/report/outline";
import { use, useEffect } from "react";

import { IsShownContext } from "../../api/useRead";

/**
 * The app scrolls inside a fixed frame, of which a browser would print one page. So while a report is
 * shown, a plain copy lies beside the app, and global.css prints that instead, from any Print command.
 */
export function usePrintout(outline: Outline): () => void {
  const isShown = use(IsShownContext);

  useEffect(() => {
    if (!isShown) return;
    const printout = document.createElement("article");
    printout.id = "printout";
    const layOut = (): void => {
      printout.innerHTML = toHtml(outline, { medium: "print" });
      document.body.append(printout);
    };
    window.addEventListener("beforeprint", layOut);
    return () => {
      window.removeEventListener("beforeprint", layOut);
      printout.remove();
    };
  }, [isShown, outline]);

  return () => window.print();
}
