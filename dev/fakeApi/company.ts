import type { Me, User } from "@quarterbeat/contract/account";
import type { Category } from "@quarterbeat/contract/week";
import {
  categoryIdSchema,
  companyIdSchema,
  newId,
  questionIdSchema,
  teamIdSchema,
} from "@quarterbeat/domain/ids";
import type { CategoryKind } from "@quarterbeat/domain/item/item";

/** The fake holds one company with one team, in which everyone is a member. */
export const COMPANY = { id: newId(companyIdSchema), name: "Acme Test", quarterStartMonth: 1 };
export const TEAM = { id: newId(teamIdSchema), name: "Everyone", visibility: "company" } as const;
export const QUESTION_ID = newId(questionIdSchema);

function category(kind: CategoryKind, name: string, order: number): Category {
  return { id: newId(categoryIdSchema), teamId: null, name, kind, order, active: true };
}

export const CATEGORIES = [
  category("progress", "Progress", 0),
  category("plans", "Plans", 1),
  category("problems", "Problems", 2),
];

export function describeAccount(user: User): Me {
  const can = {
    write: true,
    readTeamReport: false,
    readDashboard: false,
    editReportForm: false,
    administer: false,
  };
  return {
    user,
    memberships: [
      {
        companyId: COMPANY.id,
        companyName: COMPANY.name,
        quarterStartMonth: COMPANY.quarterStartMonth,
        role: "member",
        teamId: TEAM.id,
        teams: [{ ...TEAM, role: "member" }],
        observerTeamIds: [],
        inboundAddress: null,
        can,
      },
    ],
  };
}
