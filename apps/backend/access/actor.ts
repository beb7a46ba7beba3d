import type { CompanyId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { CompanyRole, TeamRole } from "@quarterbeat/domain/organisation/roles";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";

export type TeamSeat = { teamId: TeamId; role: TeamRole };

/** A person in one company, with all that the access rules need. It is read afresh for each request. */
export type Actor = {
  userId: UserId;
  name: string;
  /** Null once the account is deleted. */
  email: string | null;
  timezone: string;
  companyId: CompanyId;
  companyName: string;
  quarterStartMonth: number;
  active: boolean;
  role: CompanyRole;
  homeTeamId: TeamId | null;
  teams: TeamSeat[];
  observerTeamIds: TeamId[];
  inboundAlias: string;
  tree: TeamTree;
};
