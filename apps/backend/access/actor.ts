import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import type { Standing } from "@quarterbeat/domain/organisation/standing";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";

/** A person in one company, with all that the access rules need. It is read afresh for each request. */
export type Actor = Standing & {
  userId: UserId;
  name: string;
  /** Null once the account is deleted. */
  email: string | null;
  timezone: string;
  companyId: CompanyId;
  companyName: string;
  quarterStartMonth: number;
  active: boolean;
  inboundAlias: string;
  tree: TeamTree;
};
