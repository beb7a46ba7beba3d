import type { TeamId } from "@quarterbeat/domain/ids";
import type { Team, TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { t } from "@quarterbeat/i18n";

import type { Option } from "../common/PickerSheet";

/** Teams for a picker, each with its parent's name to tell namesakes apart. */
export function teamOptions(
  tree: TeamTree | undefined,
  isOffered = (team: Team): boolean => !team.archivedAt,
): Option<TeamId>[] {
  return (tree?.all ?? []).filter(isOffered).map(({ id, name, parentTeamId, archivedAt }) => ({
    value: id,
    label: name,
    note: archivedAt ? t("team.archived") : ((parentTeamId && tree?.get(parentTeamId)?.name) ?? undefined),
  }));
}
