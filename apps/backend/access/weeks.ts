import type { TeamId } from "@quarterbeat/domain/ids";

import type { Actor } from "./actor";
import type { Placement } from "./audience";

/** A person's week is read by those who see the team that they reported in, or failing one, their home team. */
export function weekPlacement(
  person: Pick<Actor, "userId" | "homeTeamId">,
  reportedIn: TeamId | null,
): Placement {
  return { teamId: reportedIn ?? person.homeTeamId, writtenInPrivate: false, userId: person.userId };
}
