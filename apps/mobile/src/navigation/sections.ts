import type { Abilities } from "@quarterbeat/contract/account";
import { SCREEN_PATHS, type ScreenName } from "@quarterbeat/contract/links";
import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import Bell from "lucide-react-native/icons/bell";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import FileText from "lucide-react-native/icons/file-text";
import Gauge from "lucide-react-native/icons/gauge";
import Hash from "lucide-react-native/icons/hash";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Menu from "lucide-react-native/icons/menu";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Settings from "lucide-react-native/icons/settings";
import Target from "lucide-react-native/icons/target";
import Users from "lucide-react-native/icons/users";

/** A tab of the main navigator, named after its first screen. */
export type Section = { name: (typeof ALL)[number]["name"]; icon: LucideIcon; needs?: keyof Abilities };

const ALL = [
  { name: "MyWeek", icon: CalendarCheck, needs: "write" },
  { name: "Inbox", icon: Bell, needs: "write" },
  { name: "Okrs", icon: Target },
  { name: "Kpis", icon: Gauge },
  { name: "Projects", icon: Hash },
  { name: "TeamReport", icon: Users, needs: "readTeamReport" },
  { name: "WeeklyReport", icon: FileText },
  { name: "OneOnOnes", icon: MessagesSquare, needs: "write" },
  { name: "Dashboard", icon: LayoutDashboard, needs: "readDashboard" },
  { name: "Feed", icon: Activity },
  { name: "Settings", icon: Settings },
  { name: "More", icon: Menu },
] as const;

const HOMES: Partial<Record<ScreenName, Section["name"]>> = {
  Objective: "Okrs",
  Kpi: "Kpis",
  Project: "Projects",
  Tag: "Projects",
  MemberWeek: "TeamReport",
  OneOnOne: "OneOnOnes",
  PulseResults: "Dashboard",
};

export const tabOf = (section: ScreenName): string => `${section}Tab`;

export function isSection(screen: ScreenName): boolean {
  return ALL.some(({ name }) => name === screen);
}

export function sectionsFor(can: Abilities): Section[] {
  return ALL.filter((section: Section) => !section.needs || can[section.needs]);
}

export function startSection(can: Abilities): Section["name"] {
  return can.write ? "MyWeek" : "TeamReport";
}

/** The section in which a screen opens when it is reached by its address. */
export function homeSection(screen: ScreenName, can: Abilities): Section["name"] {
  const home = SCREEN_PATHS[screen].startsWith("settings") ? "Settings" : (HOMES[screen] ?? screen);
  return sectionsFor(can).find(({ name }) => name === home)?.name ?? startSection(can);
}

/** The five sections that a phone has room for. The rest are under More. */
export function phoneTabsFor(can: Abilities): Section[] {
  const names: Section["name"][] = can.write
    ? ["MyWeek", "Okrs", can.readTeamReport ? "TeamReport" : "Inbox", "Feed", "More"]
    : ["TeamReport", "Okrs", "WeeklyReport", "Feed", "More"];
  return names.flatMap((name) => ALL.filter((section) => section.name === name));
}
