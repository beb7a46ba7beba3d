import type { Role, Visibility } from "@quarterbeat/domain/organisation/roles";

export const SAMPLE_PASSWORD = "harbor-labs-2027";

export type TeamName = "General" | "Product" | "Design" | "Engineering" | "Platform" | "Sales" | "People Ops";

export const TEAMS: { name: TeamName; parent: TeamName; visibility: Visibility }[] = [
  { name: "Product", parent: "General", visibility: "company" },
  { name: "Design", parent: "Product", visibility: "company" },
  { name: "Engineering", parent: "General", visibility: "company" },
  { name: "Platform", parent: "Engineering", visibility: "company" },
  { name: "Sales", parent: "General", visibility: "team" },
  { name: "People Ops", parent: "General", visibility: "private" },
];

export type CastMember = { name: string; role: Role; team: TeamName; timezone: string };

const inTeam = (team: TeamName, timezone: string, manager: string, ...members: string[]): CastMember[] => [
  { name: manager, role: "manager", team, timezone },
  ...members.map((name): CastMember => ({ name, role: "member", team, timezone })),
];

export const FOUNDER: CastMember = {
  name: "Nora Lindqvist",
  role: "admin",
  team: "General",
  timezone: "Europe/Stockholm",
};

export const COLLEAGUES: CastMember[] = [
  ...inTeam(
    "Product",
    "Europe/Berlin",
    "Jonas Berg",
    "Mina Okafor",
    "Tomas Reyes",
    "Aiko Tanaka",
    "Lea Costa",
    "Omar Haddad",
  ),
  ...inTeam("Design", "Europe/Lisbon", "Inês Duarte", "Felix Adler", "Zoë Marchand"),
  ...inTeam(
    "Engineering",
    "Europe/Berlin",
    "Priya Nair",
    "Marek Novák",
    "Sofia Rossi",
    "Daniel Osei",
    "Hana Kim",
  ),
  ...inTeam("Platform", "Asia/Kolkata", "Arjun Mehta", "Kavya Rao", "Ivan Petrov"),
  ...inTeam("Sales", "America/New_York", "Grace Whitfield", "Luis Herrera", "Chloe Bennett", "Sam Carter"),
  ...inTeam("People Ops", "Europe/London", "Amara Diallo", "Ewan Fraser"),
  { name: "Victor Hale", role: "observer", team: "Product", timezone: "Europe/London" },
];

/** The first name without accents, at a domain that cannot receive mail. */
export function addressOf(name: string): string {
  return `${name
    .normalize("NFD")
    .replace(/\p{M}| .*/gu, "")
    .toLowerCase()}@harbor.test`;
}

export function describeLogins(): string {
  const logins = [
    FOUNDER,
    ...["manager", "member", "observer"].flatMap(
      (role) => COLLEAGUES.find((person) => person.role === role) ?? [],
    ),
  ];
  const lines = logins.map(({ name, role }) => `  ${addressOf(name).padEnd(22)}${role}`);
  return [`Logins at Harbor Labs, all with the password ${SAMPLE_PASSWORD}`, "", ...lines].join("\n");
}
