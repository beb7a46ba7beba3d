import type { WeekFigures } from "@quarterbeat/contract/teamReport";
import { t } from "@quarterbeat/i18n";

import type { Figure } from "../common/Figures";

export function partOf(part: number, whole: number): string | null {
  return whole === 0 ? null : t("teamReport.partOf", { part, whole });
}

export function plansFigure({ plans, plansDone }: Pick<WeekFigures, "plans" | "plansDone">): Figure {
  return { label: t("teamReport.figures.plansDone"), value: partOf(plansDone, plans) };
}

export function happinessFigure(stars: number | null): Figure {
  return {
    label: t("teamReport.figures.happiness"),
    value: stars && Number(stars.toFixed(1)),
    isStars: true,
  };
}
