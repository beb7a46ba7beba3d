/** What a person is company-wide. Managing is a role in a team. */
export const COMPANY_ROLES = ["admin", "member", "observer"] as const;
export const TEAM_ROLES = ["manager", "member"] as const;
/** The one word that sums a person up. */
export const ROLES = ["admin", "manager", "member", "observer"] as const;
export const VISIBILITIES = ["company", "team", "private"] as const;

export type CompanyRole = (typeof COMPANY_ROLES)[number];
export type TeamRole = (typeof TEAM_ROLES)[number];
export type Role = (typeof ROLES)[number];
export type Visibility = (typeof VISIBILITIES)[number];

export function overallRole(companyRole: CompanyRole, teams: readonly { role: TeamRole }[]): Role {
  const manages = teams.some((team) => team.role === "manager");
  return companyRole === "member" && manages ? "manager" : companyRole;
}
