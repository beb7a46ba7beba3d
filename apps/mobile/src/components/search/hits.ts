import type { Destination } from "@quarterbeat/contract/links";
import type { Hit } from "@quarterbeat/contract/search";
import { t } from "@quarterbeat/i18n";
import { formatQuarter, formatWeek } from "@quarterbeat/i18n/format";

export function destinationOfHit(hit: Hit): Destination {
  switch (hit.kind) {
    case "person":
      return ["Person", { userId: hit.id }];
    case "objective":
      return ["Objective", { id: hit.id }];
    case "keyResult":
      return ["Objective", { id: hit.objectiveId }];
    case "kpi":
      return ["Kpi", { id: hit.id }];
    case "project":
      return ["Project", { id: hit.id }];
    case "tag":
      return ["Tag", { tag: hit.id }];
    case "item":
      return ["Item", { id: hit.id }];
  }
}

export function describeHit(hit: Hit): string | undefined {
  if (hit.kind === "item") return t("item.byline", { name: hit.ownerName, week: formatWeek(hit.weekStart) });
  if ("quarter" in hit) return `${hit.ownerName} · ${formatQuarter(hit.quarter)}`;
  return "ownerName" in hit ? hit.ownerName : undefined;
}

export const elementIdOf = ({ kind, id }: Hit): string => `hit-${kind}-${id}`;
