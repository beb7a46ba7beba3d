import type { Dependencies, Feature } from "../../dependencies";
import { makeHandOverGoals } from "./handOverGoals";
import { makeAnnounceLinkedItems } from "./linkedItems";

/** What objectives, KPIs and projects do alike about the rest of the product. */
export function goalFeature(dependencies: Dependencies): Feature {
  return {
    listeners: {
      writeAccessLost: makeHandOverGoals(dependencies),
      itemsChanged: makeAnnounceLinkedItems(dependencies),
    },
  };
}
