import type { Abilities } from "@quarterbeat/contract/account";
import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Bell from "lucide-react-native/icons/bell";
import Building from "lucide-react-native/icons/building";
import Download from "lucide-react-native/icons/download";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import KeyRound from "lucide-react-native/icons/key-round";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import Network from "lucide-react-native/icons/network";
import Plug from "lucide-react-native/icons/plug";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Send from "lucide-react-native/icons/send";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Upload from "lucide-react-native/icons/upload";
import User from "lucide-react-native/icons/user";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";

const MENU = [
  { group: "you", screen: "Profile", icon: User },
  { group: "you", screen: "Security", icon: ShieldCheck },
  { group: "you", screen: "NotificationSettings", icon: Bell },
  { group: "you", screen: "ReminderSettings", icon: AlarmClock },
  { group: "you", screen: "Away", icon: TreePalm, needs: "write" },
  { group: "you", screen: "MailIn", icon: Mail, needs: "write" },
  { group: "you", screen: "ApiTokens", icon: KeyRound },
  { group: "you", screen: "Companies", icon: ArrowLeftRight },
  { group: "company", screen: "CompanySettings", icon: Building, needs: "administer" },
  { group: "company", screen: "Teams", icon: Network, needs: "administer" },
  { group: "company", screen: "People", icon: Users, needs: "administer" },
  { group: "company", screen: "Invites", icon: UserPlus, needs: "administer" },
  { group: "company", screen: "ReportForm", icon: ListChecks, needs: "editReportForm" },
  { group: "company", screen: "CompanyMail", icon: Send, needs: "administer" },
  { group: "company", screen: "HealthWeights", icon: HeartPulse, needs: "administer" },
  { group: "data", screen: "Integrations", icon: Plug, needs: "administer" },
  { group: "data", screen: "Import", icon: Upload, needs: "administer" },
  { group: "data", screen: "Export", icon: Download },
  { group: "data", screen: "AuditLog", icon: ScrollText, needs: "administer" },
] as const;

export type SettingsGroup = (typeof MENU)[number]["group"];

type Entry = Pick<(typeof MENU)[number], "group" | "screen"> & { icon: LucideIcon; needs?: keyof Abilities };

export function settingsIn(group: Entry["group"], can: Abilities): Entry[] {
  return MENU.filter((entry: Entry) => entry.group === group && (!entry.needs || can[entry.needs]));
}

/** False for a settings screen that the person's role cannot use. */
export function mayOpen(screen: string, can: Abilities): boolean {
  return MENU.every((entry: Entry) => entry.screen !== screen || !entry.needs || can[entry.needs]);
}
