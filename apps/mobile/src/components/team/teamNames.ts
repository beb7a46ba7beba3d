import type { TeamId } from "@quarterbeat/domain/ids";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

const MOST_NAMED = 3;

/** Product, Design, Sales and 4 more */
export function teamNames(tree: TeamTree | undefined, teamIds: (TeamId | null)[]): string {
  const all = [...new Set(teamIds)].flatMap((id) => (id && tree?.get(id)?.name) ?? []);
  const names = all.slice(0, MOST_NAMED).join(", ");
  return all.length > MOST_NAMED ? t("team.andMore", { names, count: all.length - MOST_NAMED }) : names;
}
