import type { PulseAverage } from "@quarterbeat/domain/pulse/pulse";

import { t } from "./index";

type ScorePair = { score: number | null; lastWeekScore: number | null; soFar: boolean };
export type ScoreChange = { text: string; tone: "neutral" | "good" | "bad" };

export function formatScore(score: number | null): string {
  return score === null ? "–" : String(Math.round(score));
}

/** 3.8, about 4.5, or a dash for a hidden average. */
export function formatAverage({ average, approximate }: PulseAverage): string {
  if (average === null) return "–";
  return approximate ? t("pulseResults.about", { average: average.toFixed(1) }) : average.toFixed(1);
}

/** An open week (`soFar`) is incomplete, so it names last week's score instead of a difference. */
export function formatScoreChange({ score, lastWeekScore, soFar }: ScorePair): ScoreChange {
  if (score === null) return { text: t("health.noScore"), tone: "neutral" };
  if (lastWeekScore === null) return { text: soFar ? t("health.soFar") : "", tone: "neutral" };
  if (soFar) return { text: t("health.soFarBeside", { score: formatScore(lastWeekScore) }), tone: "neutral" };
  // Rounds first, so that the difference agrees with the two displayed scores.
  const change = Math.round(score) - Math.round(lastWeekScore);
  if (change === 0) return { text: t("health.noChange"), tone: "neutral" };
  return change > 0
    ? { text: t("health.change", { change: `+${change}` }), tone: "good" }
    : { text: t("health.change", { change: `−${-change}` }), tone: "bad" };
}
