import type { Membership } from "@quarterbeat/contract/account";
import type { Item } from "@quarterbeat/contract/item";
import type { TeamId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import type { Option } from "../common/PickerSheet";

export type OwnTeam = Membership["teams"][number];

export function describeAudience({ teamName, visibility }: Item["audience"]): string {
  return `${teamName} · ${t(`team.audience.${visibility}`)}`;
}

export function audienceOptions(teams: OwnTeam[]): Option<TeamId>[] {
  return teams.map(({ id, name, visibility }) => ({
    value: id,
    label: name,
    note: t(`team.audience.${visibility}`),
  }));
}
